import Zap from "lucide-react-native/icons/zap";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { useAppNavigation } from "@/hooks/useAppNavigation";

export function QuickMenuButton({ computerId }: { computerId: string }): ReactNode {
    const navigation = useAppNavigation();
    return (
        <IconButton
            icon={Zap}
            accessibilityLabel="Quick menu"
            onPress={() => navigation.navigate("QuickMenu", { computerId })}
        />
    );
}
