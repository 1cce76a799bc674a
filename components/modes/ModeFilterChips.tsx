import type { DisplayMode } from "@rezmote/protocol";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Chip, ChipScroller } from "@/components/ui/Chip";
import { getFilterOptions, type ModeFilters } from "@/domain/modeFilters";

interface ModeFilterChipsProps {
    modes: readonly DisplayMode[];
    filters: ModeFilters;
    onChange(filters: ModeFilters): void;
}

export function ModeFilterChips({ modes, filters, onChange }: ModeFilterChipsProps): ReactNode {
    const { aspectRatios, nominalRates } = getFilterOptions(modes);
    return (
        <View className="-mb-2 pt-2">
            <ChipScroller>
                {aspectRatios.map((ratio) => (
                    <Chip
                        key={ratio}
                        label={ratio}
                        isSelected={filters.aspectRatio === ratio}
                        onPress={() =>
                            onChange({ ...filters, aspectRatio: filters.aspectRatio === ratio ? null : ratio })
                        }
                    />
                ))}
            </ChipScroller>
            <ChipScroller>
                {nominalRates.map((rate) => (
                    <Chip
                        key={rate}
                        label={`${rate} Hz`}
                        isSelected={filters.nominalRate === rate}
                        onPress={() =>
                            onChange({ ...filters, nominalRate: filters.nominalRate === rate ? null : rate })
                        }
                    />
                ))}
            </ChipScroller>
        </View>
    );
}
