import type { DisplayMode } from "@rezmote/protocol";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { BackHandler } from "react-native";

import { matchesFilters, NO_FILTERS, type ModeFilters } from "@/domain/modeFilters";
import { searchModes } from "@/domain/modeSearch";
import { isModeVisible, type ScreenView } from "@/domain/screenView";

export interface ModeSearch {
    query: string;
    filters: ModeFilters;
}

export const EMPTY_SEARCH: ModeSearch = { query: "", filters: NO_FILTERS };

export interface ModeListState {
    /** The modes that pass the search, the filters and "Show hidden". */
    listedModes: readonly DisplayMode[];
    /** How many modes match the search but are left out because they are hidden. */
    omittedCount: number;
    showsHidden: boolean;
    setShowsHidden(showsHidden: boolean): void;
    /** Null while the search field is closed. */
    search: ModeSearch | null;
    setSearch(search: ModeSearch | null): void;
    /** Null outside selection mode. */
    selectedModeIds: ReadonlySet<string> | null;
    setSelectedModeIds(modeIds: ReadonlySet<string> | null): void;
    toggleSelection(modeId: string): void;
}

function findMatches(screen: ScreenView, search: ModeSearch | null): readonly DisplayMode[] {
    if (!search) return screen.modes;
    return searchModes(screen.modes, search.query, screen.customLabels).filter((mode) =>
        matchesFilters(mode, search.filters),
    );
}

export function useModeListState(screen: ScreenView): ModeListState {
    const [showsHidden, setShowsHidden] = useState(false);
    const [search, setSearch] = useState<ModeSearch | null>(null);
    const [selectedModeIds, setSelectedModeIds] = useState<ReadonlySet<string> | null>(null);
    const matches = findMatches(screen, search);
    const listedModes = showsHidden ? matches : matches.filter((mode) => isModeVisible(screen, mode));

    const isSelecting = selectedModeIds !== null;
    const isSearching = search !== null;
    // Android back leaves selection mode, then the search, and only then the screen.
    useFocusEffect(
        useCallback(() => {
            if (!isSelecting && !isSearching) return undefined;
            const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
                if (isSelecting) setSelectedModeIds(null);
                else setSearch(null);
                return true;
            });
            return () => subscription.remove();
        }, [isSelecting, isSearching]),
    );

    function toggleSelection(modeId: string): void {
        setSelectedModeIds((modeIds) => {
            const toggledIds = new Set(modeIds);
            if (!toggledIds.delete(modeId)) toggledIds.add(modeId);
            return toggledIds;
        });
    }

    return {
        listedModes,
        omittedCount: matches.length - listedModes.length,
        showsHidden,
        setShowsHidden,
        search,
        setSearch,
        selectedModeIds,
        setSelectedModeIds,
        toggleSelection,
    };
}
