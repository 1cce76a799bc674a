import { useNavigation } from "@react-navigation/native";

import type { AppNavigation } from "@/types/navigation";

export function useAppNavigation(): AppNavigation {
    return useNavigation<AppNavigation>();
}

/** Returns a function that leaves the current route once, however often it is called. */
export function useCloseRoute(): () => void {
    const navigation = useAppNavigation();
    return () => {
        if (navigation.isFocused()) navigation.goBack();
    };
}

/** Returns a function that shows a computer's Screens with only Computers beneath it. */
export function useOpenComputer(): (computerId: string) => void {
    const navigation = useAppNavigation();
    return (computerId) =>
        navigation.reset({ index: 1, routes: [{ name: "Computers" }, { name: "Screens", params: { computerId } }] });
}
