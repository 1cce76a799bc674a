import { useEffect } from "react";
import { useStore } from "zustand";

import { useServices } from "@/context/ServicesContext";
import type { DiscoveryState } from "@/stores/runtimeRecords";

/** Scans the local network while the component is mounted. */
export function useDiscovery(): DiscoveryState {
    const { stores, scanner } = useServices();
    useEffect(() => scanner.requestScan(), [scanner]);
    return useStore(stores.discovery);
}
