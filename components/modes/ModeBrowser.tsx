import EyeOff from "lucide-react-native/icons/eye-off";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ConnectionBanner } from "@/components/computers/ConnectionBanner";
import { TrialBar } from "@/components/preview/TrialBar";
import { RecentChips } from "@/components/screens/RecentChips";
import { SectionHeading } from "@/components/ui/Card";
import { ChipScroller } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { useServices } from "@/context/ServicesContext";
import type { ScreenView } from "@/domain/screenView";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useConnection } from "@/hooks/useComputer";
import { EMPTY_SEARCH, useModeListState, type ModeListState } from "@/hooks/useModeListState";
import { formatCount } from "@/lib/text";
import { setModesHidden } from "@/stores/modePreferences";

import { ModeFilterChips } from "./ModeFilterChips";
import { ModeListHeader } from "./ModeListHeader";
import { ModeSectionList } from "./ModeSectionList";
import { SelectionBar } from "./SelectionBar";

interface ListPartProps {
    screen: ScreenView;
    state: ModeListState;
}

function ListHeader({ screen, state: { search, setSearch, selectedModeIds } }: ListPartProps): ReactNode {
    const isOffline = useConnection(screen.computerId).failure !== null;
    return (
        <>
            {isOffline && (
                <View className="px-4 pt-4">
                    <ConnectionBanner computerId={screen.computerId} />
                </View>
            )}
            {search && (
                <ModeFilterChips
                    modes={screen.modes}
                    filters={search.filters}
                    onChange={(filters) => setSearch({ ...search, filters })}
                />
            )}
            {!search && !selectedModeIds && screen.recentChips.length > 0 && (
                <View className="-mb-1 pt-5">
                    <View className="-mb-1 px-4">
                        <SectionHeading title="Recent" />
                    </View>
                    <ChipScroller>
                        <RecentChips screen={screen} chips={screen.recentChips} isMuted={isOffline} />
                    </ChipScroller>
                </View>
            )}
        </>
    );
}

function ListFooter({ state }: Pick<ListPartProps, "state">): ReactElement | null {
    const { search, listedModes, omittedCount } = state;
    const showHidden = { label: "Show hidden", onPress: () => state.setShowsHidden(true) };

    if (search && listedModes.length === 0) {
        const hasHiddenMatches = omittedCount > 0;
        return (
            <EmptyState
                icon={SearchX}
                title="No modes found"
                message={
                    hasHiddenMatches
                        ? `Only ${formatCount(omittedCount, "hidden mode matches", "hidden modes match")}.`
                        : "Try a size, a rate, an aspect ratio or a label."
                }
                action={
                    hasHiddenMatches
                        ? showHidden
                        : { label: "Reset search", onPress: () => state.setSearch(EMPTY_SEARCH) }
                }
            />
        );
    }
    // The current mode's row always stays.
    if (!search && listedModes.length === 1 && omittedCount > 0) {
        return (
            <EmptyState
                icon={EyeOff}
                title="All modes hidden"
                message="Only the current mode is shown."
                action={showHidden}
            />
        );
    }
    return null;
}

/** The Mode list of a connected screen, with its search and selection modes. */
export function ModeBrowser({ screen }: { screen: ScreenView }): ReactNode {
    const navigation = useAppNavigation();
    const { stores } = useServices();
    const state = useModeListState(screen);
    const { selectedModeIds } = state;
    const screenKey = { computerId: screen.computerId, screenId: screen.id };

    function handlePress(modeId: string): void {
        // The release of a long-press arrives when the Label editor is already open.
        if (!navigation.isFocused()) return;
        if (selectedModeIds) state.toggleSelection(modeId);
        else navigation.navigate("Preview", { ...screenKey, modeId });
    }

    return (
        <>
            <ModeListHeader screen={screen} state={state} />
            <ModeSectionList
                screen={screen}
                modes={state.listedModes}
                selectedModeIds={selectedModeIds}
                scrollResetKey={state.search}
                header={<ListHeader screen={screen} state={state} />}
                footer={<ListFooter state={state} />}
                onPress={handlePress}
                onEditLabel={(modeId) => navigation.navigate("LabelEditor", { ...screenKey, modeId })}
                onUnhide={(modeId) => setModesHidden(stores, screenKey, [modeId], false)}
            />
            {selectedModeIds ? (
                <SelectionBar
                    screen={screen}
                    selectedModeIds={selectedModeIds}
                    onDone={() => state.setSelectedModeIds(null)}
                />
            ) : (
                <TrialBar computerId={screen.computerId} />
            )}
        </>
    );
}
