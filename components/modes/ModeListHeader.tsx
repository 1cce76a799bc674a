import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ListChecks from "lucide-react-native/icons/list-checks";
import Pencil from "lucide-react-native/icons/pencil";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { QuickMenuButton } from "@/components/quickMenu/QuickMenuButton";
import { RenameScreenDialog } from "@/components/screens/RenameScreenDialog";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Header, HEADER_MAX_FONT_SCALE, HeaderBack, HeaderLeading, HeaderTitle } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Toggle } from "@/components/ui/Toggle";
import type { ScreenView } from "@/domain/screenView";
import { EMPTY_SEARCH, type ModeListState } from "@/hooks/useModeListState";
import { formatCount, joinDetails } from "@/lib/text";

import { SearchField } from "./SearchField";

interface ModeListHeaderProps {
    screen: ScreenView;
    state: ModeListState;
}

function TitleRow({ screen, state }: ModeListHeaderProps): ReactNode {
    const { search, setSearch, selectedModeIds, setSelectedModeIds, listedModes } = state;

    if (selectedModeIds) {
        const isAllSelected = listedModes.length > 0 && listedModes.every(({ id }) => selectedModeIds.has(id));
        return (
            <>
                <HeaderLeading>
                    <IconButton
                        icon={X}
                        accessibilityLabel="Cancel selection"
                        onPress={() => setSelectedModeIds(null)}
                    />
                </HeaderLeading>
                <HeaderTitle title={`${selectedModeIds.size} selected`} />
                <Button
                    variant="ghost"
                    shape="compact"
                    label={isAllSelected ? "Select none" : "Select all"}
                    onPress={() => setSelectedModeIds(new Set(isAllSelected ? [] : listedModes.map(({ id }) => id)))}
                />
            </>
        );
    }
    if (search) {
        return (
            <>
                <HeaderLeading>
                    <IconButton
                        icon={ChevronLeft}
                        size={24}
                        accessibilityLabel="Close search"
                        onPress={() => setSearch(null)}
                    />
                </HeaderLeading>
                <SearchField query={search.query} onChange={(query) => setSearch({ ...search, query })} />
            </>
        );
    }
    const hiddenCount = screen.modes.filter(({ id }) => screen.hiddenModeIds.has(id)).length;
    const subtitle = joinDetails(formatCount(screen.modes.length, "mode"), hiddenCount > 0 && `${hiddenCount} hidden`);
    return (
        <>
            <HeaderBack />
            <HeaderTitle title={screen.name} subtitle={subtitle} />
            <IconButton icon={Search} accessibilityLabel="Search and filter" onPress={() => setSearch(EMPTY_SEARCH)} />
            <QuickMenuButton computerId={screen.computerId} />
        </>
    );
}

function Toolbar({ screen, state }: ModeListHeaderProps): ReactNode {
    const [isRenaming, setIsRenaming] = useState(false);
    const isSelecting = state.selectedModeIds !== null;
    return (
        <View className="-mt-1 min-h-12 flex-row items-center pb-1 pl-4 pr-2">
            <View className="flex-1 flex-row-reverse items-center self-stretch">
                <AppText
                    variant="label"
                    tone="secondary"
                    aria-hidden
                    maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
                    className="flex-1 pl-3"
                >
                    Show hidden
                </AppText>
                <Toggle accessibilityLabel="Show hidden" value={state.showsHidden} onChange={state.setShowsHidden} />
            </View>
            {!isSelecting && !state.search && (
                <IconButton
                    icon={Pencil}
                    color="secondary"
                    size={19}
                    accessibilityLabel="Rename screen"
                    onPress={() => setIsRenaming(true)}
                />
            )}
            {!isSelecting && (
                <IconButton
                    icon={ListChecks}
                    color="secondary"
                    accessibilityLabel="Select modes"
                    onPress={() => state.setSelectedModeIds(new Set())}
                />
            )}
            {isRenaming && <RenameScreenDialog screen={screen} onClose={() => setIsRenaming(false)} />}
        </View>
    );
}

export function ModeListHeader({ screen, state }: ModeListHeaderProps): ReactNode {
    return (
        <Header footer={<Toolbar screen={screen} state={state} />}>
            <TitleRow screen={screen} state={state} />
        </Header>
    );
}
