import { useEffect } from "react";

import { useServices } from "@/context/ServicesContext";
import type { AppSettings } from "@/domain/records";
import { markComputerUsed, selectAppSettings } from "@/stores/appSettings";

import { useRecords } from "./useRecords";

export function useAppSettings(): AppSettings {
    return selectAppSettings(useRecords(useServices().stores.appSettings));
}

/** Makes `computerId` the computer that the Quick panel and Quick menu show. */
export function useMarkComputerUsed(computerId: string): void {
    const { stores } = useServices();
    useEffect(() => markComputerUsed(stores, computerId), [stores, computerId]);
}
