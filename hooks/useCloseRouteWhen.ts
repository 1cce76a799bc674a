import { useEffect } from "react";

import { useAppNavigation } from "./useAppNavigation";

/** Leaves the current route after the render in which `condition` becomes true. */
export function useCloseRouteWhen(condition: boolean): void {
    const navigation = useAppNavigation();
    useEffect(() => {
        if (condition && navigation.isFocused()) navigation.goBack();
    }, [condition, navigation]);
}
