import { zodResolver } from "@hookform/resolvers/zod";
import { PAIRING_CODE_LENGTH } from "@rezmote/protocol";
import KeyRound from "lucide-react-native/icons/key-round";
import { useState, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useWindowDimensions, View } from "react-native";

import { CodeInput } from "@/components/pairing/CodeInput";
import { PairingFeedback } from "@/components/pairing/PairingFeedback";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Introduction } from "@/components/ui/EmptyState";
import { Header, HeaderBack, HeaderTitle } from "@/components/ui/Header";
import { Page, PageContent } from "@/components/ui/Page";
import { useServices } from "@/context/ServicesContext";
import { codeFormSchema, getTypedCode } from "@/domain/formSchemas";
import { formatEndpoint } from "@/domain/typedAddress";
import { useOpenComputer } from "@/hooks/useAppNavigation";
import { useCountdown } from "@/hooks/useCountdown";
import { useRecord } from "@/hooks/useRecords";
import { playHaptic } from "@/lib/haptics";
import type { PairingResult } from "@/services/pairingService";
import type { RouteProps } from "@/types/navigation";

/** On a shorter window the icon would push the code boxes under the keyboard. */
const MIN_HEIGHT_FOR_ICON = 760;

export function PairingCodeScreen({ navigation, route: { params: helper } }: RouteProps<"PairingCode">): ReactNode {
    const { stores, pairing } = useServices();
    const openComputer = useOpenComputer();
    const { height, fontScale } = useWindowDimensions();
    const canFitIcon = height / fontScale >= MIN_HEIGHT_FOR_ICON;
    const lockout = useRecord(stores.pairingLockouts, ({ helperId }) => helperId === helper.helperId);
    const lockoutSeconds = useCountdown(lockout?.deadline);
    const [result, setResult] = useState<PairingResult | null>(null);
    const [replacedHelperId, setReplacedHelperId] = useState<string>();
    const [isPairing, setIsPairing] = useState(false);
    const { control, handleSubmit } = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: "" } });
    const { field, fieldState } = useController({ control, name: "code" });
    const isMismatch = result?.type === "refused" && result.reason === "codeMismatch";

    async function pair(code: string, confirmedHelperId: string | undefined): Promise<void> {
        setIsPairing(true);
        setResult(null);
        const newResult = await pairing.pair(helper, code, confirmedHelperId);
        setIsPairing(false);
        setResult(newResult);
        if (newResult.type !== "needsConfirmation") playHaptic(newResult.type === "paired" ? "success" : "failure");
        if (newResult.type === "paired" && navigation.isFocused()) openComputer(newResult.computerId);
    }
    const submit = handleSubmit(({ code }) => pair(code, replacedHelperId));

    function handleChangeText(text: string): void {
        if (isPairing) return;
        field.onChange(getTypedCode(field.value, text, isMismatch));
        setResult(null);
    }

    function confirmReplacement(helperId: string): void {
        setReplacedHelperId(helperId);
        void pair(field.value, helperId);
    }

    return (
        <Page>
            <Header>
                <HeaderBack />
                <HeaderTitle title={helper.name} subtitle={formatEndpoint(helper)} />
            </Header>
            <PageContent>
                <View className={canFitIcon ? "py-3" : ""}>
                    <Introduction
                        icon={canFitIcon ? KeyRound : undefined}
                        title="Enter the pairing code"
                        message={`The helper shows a ${PAIRING_CODE_LENGTH}-digit code on your computer.`}
                    />
                </View>
                <CodeInput
                    digits={field.value}
                    onChangeText={handleChangeText}
                    onSubmit={() => submit()}
                    hasError={isMismatch || fieldState.invalid}
                    isDisabled={lockoutSeconds > 0}
                />
                <PairingFeedback
                    result={result}
                    validationError={fieldState.error?.message}
                    lockoutSeconds={lockoutSeconds}
                />
                <Button label="Pair" isDisabled={lockoutSeconds > 0} isLoading={isPairing} onPress={submit} />
            </PageContent>
            {result?.type === "needsConfirmation" && (
                <ConfirmDialog
                    variant="primary"
                    icon={KeyRound}
                    title={`Pair ${result.computer.name} again?`}
                    message="This replaces its pairing key. Its name, labels, hidden modes and recents are kept."
                    confirmLabel="Replace pairing"
                    onConfirm={() => confirmReplacement(result.computer.helperId)}
                    onClose={() => setResult(null)}
                />
            )}
        </Page>
    );
}
