import Check from "lucide-react-native/icons/check";
import Layers from "lucide-react-native/icons/layers";
import Plus from "lucide-react-native/icons/plus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { RowGroup, Section } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Row, RowChevron } from "@/components/ui/Row";
import { planPreset } from "@/domain/presets";
import type { ScreenView } from "@/domain/screenView";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { usePresets } from "@/hooks/useComputer";

import { summarizePlan } from "./presetText";

interface PresetListProps {
    computerId: string;
    screens: ScreenView[];
    isMuted: boolean;
}

export function PresetList({ computerId, screens, isMuted }: PresetListProps): ReactNode {
    const navigation = useAppNavigation();
    const presets = usePresets(computerId);
    return (
        <Section title="Presets">
            <RowGroup>
                {presets.map((preset) => {
                    const plan = planPreset(preset, screens);
                    const isUnavailable = plan.status === "unavailable";
                    const isNeutral = isMuted || isUnavailable;
                    return (
                        <Row
                            key={preset.id}
                            title={preset.name}
                            titleTone={isMuted ? "secondary" : "default"}
                            subtitle={summarizePlan(plan)}
                            leading={
                                <IconTile tone={isNeutral ? "neutral" : "primary"}>
                                    <Icon
                                        icon={isUnavailable ? TriangleAlert : Layers}
                                        color={isNeutral ? "secondary" : "primary-text"}
                                    />
                                </IconTile>
                            }
                            trailing={
                                plan.status === "current" ? <Icon icon={Check} color="primary-text" /> : <RowChevron />
                            }
                            onPress={() => navigation.navigate("PresetPreview", { computerId, presetId: preset.id })}
                        />
                    );
                })}
                <Row
                    title="Save current modes"
                    subtitle={presets.length === 0 ? "Switch screens together" : undefined}
                    leading={
                        <IconTile tone="neutral">
                            <Icon icon={Plus} />
                        </IconTile>
                    }
                    onPress={() => navigation.navigate("PresetEditor", { computerId })}
                />
            </RowGroup>
        </Section>
    );
}
