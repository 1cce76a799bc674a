import type { ReactNode } from "react";

import { Row } from "@/components/ui/Row";
import { FieldError } from "@/components/ui/TextField";
import { Toggle } from "@/components/ui/Toggle";
import type { Computer } from "@/domain/records";
import { useConnection } from "@/hooks/useComputer";
import { useLaunchAtLogin } from "@/hooks/useLaunchAtLogin";

const TITLE = "Start helper at login";

export function LaunchAtLoginRow({ computer }: { computer: Computer }): ReactNode {
    const isOnline = useConnection(computer.id).status === "online";
    const { value, isPending, errorText, setValue } = useLaunchAtLogin(computer);
    const description = isOnline ? "Ready whenever you sign in" : "Available when the computer is online";
    return (
        <Row
            title={TITLE}
            subtitle={errorText ? <FieldError message={errorText} /> : description}
            trailing={
                <Toggle
                    accessibilityLabel={TITLE}
                    value={value}
                    onChange={setValue}
                    isDisabled={!isOnline || isPending}
                />
            }
        />
    );
}
