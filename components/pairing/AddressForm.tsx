import { zodResolver } from "@hookform/resolvers/zod";
import { DEFAULT_PORT } from "@rezmote/protocol";
import type { ReactNode } from "react";
import { useForm, useFormState } from "react-hook-form";

import { FAILURE_TEXTS } from "@/components/computers/failureText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { TextField } from "@/components/ui/TextField";
import { useServices } from "@/context/ServicesContext";
import { createAddressFormSchema } from "@/domain/formSchemas";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { DiscoveredHelper } from "@/types/adapters";

interface AddressFormProps {
    discoveredAddresses: string[];
    onPair(helper: DiscoveredHelper): void;
    onOpen(computerId: string): void;
}

export function AddressForm({ discoveredAddresses, onPair, onOpen }: AddressFormProps): ReactNode {
    const navigation = useAppNavigation();
    const { pairing } = useServices();
    const { control, handleSubmit, setError } = useForm({
        resolver: zodResolver(createAddressFormSchema(discoveredAddresses)),
        defaultValues: { address: "", port: "" },
    });
    const { isSubmitting } = useFormState({ control });

    const submit = handleSubmit(async (endpoint) => {
        const result = await pairing.probe(endpoint);
        if (!navigation.isFocused()) return;
        if (result.type === "failed") setError("address", { message: FAILURE_TEXTS[result.failure] });
        else if (result.type === "paired") onOpen(result.computerId);
        else onPair(result.helper);
    });

    return (
        <Card className="gap-4 p-4">
            <TextField
                control={control}
                name="address"
                label="Address"
                placeholder="192.168.1.24"
                keyboardType="url"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="go"
                onSubmitEditing={() => submit()}
            />
            <TextField
                control={control}
                name="port"
                label="Port (optional)"
                placeholder={String(DEFAULT_PORT)}
                keyboardType="number-pad"
                returnKeyType="go"
                onSubmitEditing={() => submit()}
            />
            <Button label="Continue" isLoading={isSubmitting} onPress={submit} />
        </Card>
    );
}
