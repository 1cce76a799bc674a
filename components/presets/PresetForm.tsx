import { zodResolver } from "@hookform/resolvers/zod";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState, type ReactNode } from "react";
import { useController, useForm, useFormState, type Control } from "react-hook-form";

import { Button } from "@/components/ui/Button";
import { RowGroup, Section } from "@/components/ui/Card";
import { Checkmark } from "@/components/ui/Checkmark";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { FormGuard } from "@/components/ui/FormGuard";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { FieldError, TextField } from "@/components/ui/TextField";
import { MAX_LABEL_LENGTH } from "@/constants/limits";
import { useServices } from "@/context/ServicesContext";
import { createPresetFormSchema, type PresetFormValues } from "@/domain/formSchemas";
import { getCandidateSelections, type PresetSelection } from "@/domain/presets";
import type { Preset } from "@/domain/records";
import type { ScreenView } from "@/domain/screenView";
import { isSelectionCurrent } from "@/domain/selections";
import { usePresets } from "@/hooks/useComputer";
import { joinDetails } from "@/lib/text";
import { removeRecords, upsertRecord } from "@/stores/recordStore";

interface ScreenChoicesProps {
    control: Control<PresetFormValues>;
    selections: PresetSelection[];
    screens: ScreenView[];
}

function ScreenChoices({ control, selections, screens }: ScreenChoicesProps): ReactNode {
    const { field, fieldState } = useController({ control, name: "screenIds" });
    return (
        <>
            <RowGroup>
                {selections.map(({ screenId, screenName, modeText }) => {
                    const screen = screens.find(({ id }) => id === screenId);
                    const isChecked = field.value.includes(screenId);
                    const otherIds = field.value.filter((id) => id !== screenId);
                    return (
                        <Row
                            key={screenId}
                            role="checkbox"
                            aria-checked={isChecked}
                            title={screen?.name ?? screenName}
                            subtitle={joinDetails(modeText, !screen && "Not connected")}
                            trailing={<Checkmark isChecked={isChecked} />}
                            onPress={() => field.onChange(isChecked ? otherIds : [...otherIds, screenId])}
                        />
                    );
                })}
            </RowGroup>
            <FieldError message={fieldState.error?.message} />
        </>
    );
}

interface PresetFormProps {
    computerId: string;
    /** Undefined for a new preset. */
    preset: Preset | undefined;
    screens: ScreenView[];
}

export function PresetForm({ computerId, preset, screens }: PresetFormProps): ReactNode {
    const { stores, createUuid } = useServices();
    // Fixed for the life of the form, so that a double tap on Save stores one preset.
    const [presetId] = useState(() => preset?.id ?? createUuid());
    const usedNames = usePresets(computerId).flatMap(({ id, name }) => (id === presetId ? [] : [name]));
    const [storedSelections, setStoredSelections] = useState(preset?.selections ?? []);
    const [isModeUpdated, setIsModeUpdated] = useState(false);
    const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
    const [isFinished, setIsFinished] = useState(false);
    const candidates = getCandidateSelections(storedSelections, screens);
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(
            createPresetFormSchema(
                usedNames,
                candidates.map(({ screenId }) => screenId),
            ),
        ),
        defaultValues: {
            name: preset?.name ?? "",
            screenIds: (preset?.selections ?? candidates).map(({ screenId }) => screenId),
        },
    });
    const { isDirty } = useFormState({ control });

    const isConnected = ({ screenId }: PresetSelection): boolean => screens.some(({ id }) => id === screenId);
    const canUpdateModes = storedSelections.some(
        (stored) => isConnected(stored) && !isSelectionCurrent(screens, stored),
    );

    function updateModes(): void {
        setStoredSelections(storedSelections.filter((stored) => !isConnected(stored)));
        setIsModeUpdated(true);
    }

    const submit = handleSubmit(({ name, screenIds }) => {
        const selections = candidates.filter(({ screenId }) => screenIds.includes(screenId));
        upsertRecord(stores.presets, ({ id }) => id === presetId, { id: presetId, computerId, name, selections });
        setIsFinished(true);
    });

    function deletePreset(): void {
        removeRecords(stores.presets, ({ id }) => id === presetId);
        setIsFinished(true);
    }

    return (
        <>
            <TextField
                control={control}
                name="name"
                label="Name"
                placeholder="For example, Presenting"
                maxCharacterCount={MAX_LABEL_LENGTH}
                autoFocus={!preset}
                returnKeyType="done"
            />
            <Section title="Screens">
                <ScreenChoices control={control} selections={candidates} screens={screens} />
                {preset && (
                    <RowGroup>
                        <Row
                            title="Update to current modes"
                            leading={<Icon icon={RefreshCw} color={canUpdateModes ? "primary-text" : "icon"} />}
                            disabled={!canUpdateModes}
                            onPress={updateModes}
                        />
                        <Row
                            title="Delete preset"
                            titleTone="error"
                            leading={<Icon icon={Trash2} color="error" />}
                            onPress={() => setIsConfirmingDelete(true)}
                        />
                    </RowGroup>
                )}
            </Section>
            <Button label="Save preset" onPress={submit} className="mt-2" />
            {preset && isConfirmingDelete && (
                <ConfirmDialog
                    icon={Trash2}
                    title={`Delete ${preset.name}?`}
                    message="Your screens keep their current modes."
                    confirmLabel="Delete"
                    onConfirm={deletePreset}
                    onClose={() => setIsConfirmingDelete(false)}
                />
            )}
            <FormGuard isDirty={isDirty || isModeUpdated} isFinished={isFinished} />
        </>
    );
}
