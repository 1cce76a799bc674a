import type { ReactNode } from "react";
import { View } from "react-native";

import { FAILURE_TEXTS } from "@/components/computers/failureText";
import { AppText, TABULAR_FIGURES } from "@/components/ui/AppText";
import { FieldError } from "@/components/ui/TextField";
import { formatCount } from "@/lib/text";
import type { PairingResult } from "@/services/pairingService";

interface Feedback {
    error?: string;
    hint?: string;
}

const NEW_CODE_HINT = "Run “npm run helper -- pair” on the computer for a new code.";

function describeResult(result: PairingResult | null): Feedback {
    switch (result?.type) {
        case "refused":
            if (result.reason === "pairingClosed") {
                return { error: "Pairing is not open on the computer", hint: NEW_CODE_HINT };
            }
            if (result.reason === "lockedOut") return {};
            return {
                error: "Code did not match",
                hint: result.remainingAttemptCount
                    ? `${formatCount(result.remainingAttemptCount, "try", "tries")} left`
                    : undefined,
            };
        case "secretNotSaved":
            return { error: "The pairing could not be saved on this phone", hint: NEW_CODE_HINT };
        case "failed":
            return {
                error: FAILURE_TEXTS[result.failure],
                hint:
                    result.failure === "unreachable" ? "Check that it is running and on the same network." : undefined,
            };
        default:
            return {};
    }
}

interface PairingFeedbackProps {
    result: PairingResult | null;
    validationError: string | undefined;
    lockoutSeconds: number;
}

export function PairingFeedback({ result, validationError, lockoutSeconds }: PairingFeedbackProps): ReactNode {
    const feedback = validationError ? { error: validationError } : describeResult(result);
    const isLockedOut = lockoutSeconds > 0;
    const hint = isLockedOut ? `Try again in ${lockoutSeconds} s` : feedback.hint;
    return (
        <View className="min-h-11 items-center justify-center gap-1">
            <FieldError message={feedback.error ?? (isLockedOut ? "Too many wrong codes" : null)} />
            {hint ? (
                <AppText tone="secondary" className="text-center" style={isLockedOut && TABULAR_FIGURES}>
                    {hint}
                </AppText>
            ) : null}
        </View>
    );
}
