import type { LucideIcon } from "lucide-react-native";
import Monitor from "lucide-react-native/icons/monitor";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useRef, useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Row, RowChevron } from "@/components/ui/Row";
import type { Computer } from "@/domain/records";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useConnection } from "@/hooks/useComputer";
import { useScreens } from "@/hooks/useScreens";
import { formatCount } from "@/lib/text";

import { ForgetComputerDialog, RenameComputerDialog } from "./ComputerDialogs";
import { formatStatus, StatusLine } from "./StatusLine";

const ACCESSIBILITY_ACTIONS = [
    { name: "rename", label: "Rename" },
    { name: "forget", label: "Forget" },
];

interface SwipeActionProps {
    icon: LucideIcon;
    label: string;
    isDestructive?: boolean;
    onPress(): void;
}

function SwipeAction({ icon, label, isDestructive, onPress }: SwipeActionProps): ReactNode {
    const background = isDestructive ? "bg-error-fill" : "bg-raised";
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={onPress}
            className={`min-w-[72px] items-center justify-center gap-1 rounded-2xl px-2 active:opacity-70 ${background}`}
        >
            <Icon icon={icon} color={isDestructive ? "on-fill" : "text"} />
            <AppText variant="badge" tone={isDestructive ? "onFill" : "default"} maxFontSizeMultiplier={1.3}>
                {label}
            </AppText>
        </Pressable>
    );
}

export function ComputerRow({ computer }: { computer: Computer }): ReactNode {
    const navigation = useAppNavigation();
    const { status } = useConnection(computer.id);
    const screens = useScreens(computer.id);
    const swipeable = useRef<SwipeableMethods>(null);
    const [isSwiped, setIsSwiped] = useState(false);
    const [openDialogName, setOpenDialogName] = useState<string | null>(null);
    const screenCountText = screens && formatCount(screens.length, "screen");

    function openDialog(name: string): void {
        swipeable.current?.close();
        setOpenDialogName(name);
    }

    function handlePress(): void {
        if (!isSwiped) navigation.navigate("Screens", { computerId: computer.id });
    }

    const renderActions = (): ReactNode => (
        <View className="flex-row gap-2 pl-2" aria-hidden={!isSwiped}>
            <SwipeAction icon={Pencil} label="Rename" onPress={() => openDialog("rename")} />
            <SwipeAction icon={Trash2} label="Forget" isDestructive onPress={() => openDialog("forget")} />
        </View>
    );

    return (
        <>
            <Swipeable
                ref={swipeable}
                overshootRight={false}
                containerStyle={{ overflow: "visible" }}
                renderRightActions={renderActions}
                onSwipeableOpenStartDrag={() => setIsSwiped(true)}
                onSwipeableClose={() => setIsSwiped(false)}
            >
                <Card>
                    <Row
                        title={computer.name}
                        subtitle={<StatusLine status={status} detail={screenCountText} />}
                        leading={
                            <IconTile>
                                <Icon icon={Monitor} color="primary-text" />
                            </IconTile>
                        }
                        trailing={<RowChevron />}
                        aria-label={`${computer.name}, ${formatStatus(status, screenCountText)}`}
                        accessibilityActions={ACCESSIBILITY_ACTIONS}
                        onAccessibilityAction={(event) => openDialog(event.nativeEvent.actionName)}
                        onPress={handlePress}
                    />
                </Card>
            </Swipeable>
            {openDialogName === "rename" && (
                <RenameComputerDialog computer={computer} onClose={() => setOpenDialogName(null)} />
            )}
            {openDialogName === "forget" && (
                <ForgetComputerDialog computer={computer} onClose={() => setOpenDialogName(null)} />
            )}
        </>
    );
}
