import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { TextInput, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { useInputTheme } from "@/components/ui/TextField";

const MAX_QUERY_LENGTH = 100;

export function SearchField({ query, onChange }: { query: string; onChange(query: string): void }): ReactNode {
    return (
        <View className="mr-2 min-h-12 flex-1 flex-row items-center gap-2 rounded-xl border border-border bg-card pl-3">
            <Icon icon={Search} color="icon" size={18} />
            <TextInput
                aria-label="Search modes"
                placeholder="1080, 4K, 144 Hz, 16:10…"
                value={query}
                onChangeText={onChange}
                maxLength={MAX_QUERY_LENGTH}
                autoFocus={query === ""}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                className="min-w-0 flex-1 self-stretch py-2 font-inter-regular text-[16px] text-text"
                {...useInputTheme()}
            />
            {query !== "" && (
                <IconButton
                    icon={X}
                    color="secondary"
                    size={18}
                    accessibilityLabel="Clear search"
                    onPress={() => onChange("")}
                />
            )}
        </View>
    );
}
