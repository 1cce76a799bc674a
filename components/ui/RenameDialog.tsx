import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useFormState } from "react-hook-form";
import { View } from "react-native";
import * as z from "zod";

import { MAX_NAME_LENGTH } from "@/constants/limits";
import { optionalNameSchema, requiredNameSchema } from "@/domain/formSchemas";

import { AppText } from "./AppText";
import { Button, ButtonRow } from "./Button";
import { Dialog } from "./Dialog";
import { TextField } from "./TextField";

interface RenameDialogProps {
    title: string;
    currentName: string;
    /** If given, an empty name is accepted and means this default. */
    defaultName?: string;
    onSave(name: string): void;
    onClose(): void;
}

export function RenameDialog({ title, currentName, defaultName, onSave, onClose }: RenameDialogProps): ReactNode {
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(z.object({ name: defaultName === undefined ? requiredNameSchema : optionalNameSchema })),
        defaultValues: { name: currentName },
    });
    const { isDirty } = useFormState({ control });
    const submit = handleSubmit(({ name }) => {
        onSave(name);
        onClose();
    });

    return (
        <Dialog onCancel={onClose} isBackdropLocked={isDirty}>
            <View className="gap-1">
                <AppText variant="heading" role="heading">
                    {title}
                </AppText>
                {defaultName !== undefined && <AppText tone="secondary">Leave empty to use “{defaultName}”.</AppText>}
            </View>
            <TextField
                control={control}
                name="name"
                label="Name"
                placeholder={defaultName}
                maxCharacterCount={MAX_NAME_LENGTH}
                autoFocus
                selectTextOnFocus
                returnKeyType="done"
                onSubmitEditing={() => submit()}
            />
            <ButtonRow>
                <Button variant="secondary" label="Cancel" onPress={onClose} className="grow" />
                <Button label="Save" onPress={submit} className="grow" />
            </ButtonRow>
        </Dialog>
    );
}
