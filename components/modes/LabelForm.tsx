import { zodResolver } from "@hookform/resolvers/zod";
import type { DisplayMode } from "@rezmote/protocol";
import { useState, type ReactNode } from "react";
import { useForm, useFormState } from "react-hook-form";

import { AppText } from "@/components/ui/AppText";
import { Button, ButtonRow } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { FormGuard } from "@/components/ui/FormGuard";
import { Row } from "@/components/ui/Row";
import { Sheet, SheetHeading, SheetTextInput } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { Toggle } from "@/components/ui/Toggle";
import { MAX_LABEL_LENGTH } from "@/constants/limits";
import { useServices } from "@/context/ServicesContext";
import { labelFormSchema } from "@/domain/formSchemas";
import { formatModeSummary, getDefaultLabel } from "@/domain/modeText";
import type { ScreenView } from "@/domain/screenView";
import { setCustomLabel, setModesHidden } from "@/stores/modePreferences";

/** The Label editor's sheet. The label is stored on Save; the switch takes effect at once. */
export function LabelForm({ screen, mode }: { screen: ScreenView; mode: DisplayMode }): ReactNode {
    const { stores } = useServices();
    const modeKey = { computerId: screen.computerId, screenId: screen.id, modeId: mode.id };
    const storedLabel = screen.customLabels.get(mode.id);
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(labelFormSchema),
        mode: "onChange",
        defaultValues: { customLabel: storedLabel ?? "" },
    });
    const { isDirty } = useFormState({ control });
    const [isFinished, setIsFinished] = useState(false);

    function saveLabel(customLabel: string): void {
        setCustomLabel(stores, modeKey, customLabel);
        setIsFinished(true);
    }
    const submit = handleSubmit(({ customLabel }) => saveLabel(customLabel));

    return (
        <Sheet isSwipeLocked={isDirty}>
            <SheetHeading overline={screen.name} title={formatModeSummary(mode, screen.modes)} />
            <TextField
                control={control}
                name="customLabel"
                label="Custom label"
                placeholder="For example, Presenting"
                maxCharacterCount={MAX_LABEL_LENGTH}
                inputComponent={SheetTextInput}
                returnKeyType="done"
                onSubmitEditing={() => submit()}
            />
            <RowGroup>
                <Row
                    title="Default label"
                    trailing={
                        <AppText tone="secondary" className="max-w-[55%] text-right">
                            {getDefaultLabel(mode) ?? "None"}
                        </AppText>
                    }
                />
                <Row
                    title="Hide this mode"
                    subtitle={mode.id === screen.currentModeId ? "Still listed while in use" : undefined}
                    trailing={
                        <Toggle
                            accessibilityLabel="Hide this mode"
                            value={screen.hiddenModeIds.has(mode.id)}
                            onChange={(isHidden) => setModesHidden(stores, modeKey, [mode.id], isHidden)}
                        />
                    }
                />
            </RowGroup>
            <ButtonRow>
                <Button
                    variant="secondary"
                    label="Reset to default"
                    isDisabled={storedLabel === undefined}
                    onPress={() => saveLabel("")}
                    className="grow"
                />
                <Button label="Save" onPress={submit} className="grow-[5]" />
            </ButtonRow>
            <FormGuard isDirty={isDirty} isFinished={isFinished} />
        </Sheet>
    );
}
