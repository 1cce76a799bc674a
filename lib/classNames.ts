import { clsx, type ClassValue } from "clsx";
import { twMerge } from "tailwind-merge";

/** Joins class names; of two conflicting Tailwind classes, the later one applies. */
export function mergeClassNames(...classNames: ClassValue[]): string {
    return twMerge(clsx(classNames));
}
