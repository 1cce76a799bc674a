import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";

import { Icon } from "./Icon";

/** Shows the state of a checkbox or radio row. */
export function Checkmark({ isChecked }: { isChecked: boolean }): ReactNode {
    return <Icon icon={isChecked ? CircleCheck : Circle} color={isChecked ? "primary" : "icon"} size={22} />;
}
