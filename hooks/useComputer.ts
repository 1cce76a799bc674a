import { useServices } from "@/context/ServicesContext";
import type { Computer, Preset } from "@/domain/records";
import type { ActiveTrial, Connection } from "@/stores/runtimeRecords";

import { useRecord, useRecords } from "./useRecords";

export function useComputer(computerId: string): Computer | undefined {
    return useRecord(useServices().stores.computers, ({ id }) => id === computerId);
}

export function useConnection(computerId: string): Connection {
    const connection = useRecord(useServices().stores.connections, (record) => record.computerId === computerId);
    return connection ?? { computerId, status: "connecting", failure: null };
}

export function usePresets(computerId: string): Preset[] {
    return useRecords(useServices().stores.presets).filter((preset) => preset.computerId === computerId);
}

export function useTrial(computerId: string): ActiveTrial | undefined {
    return useRecord(useServices().stores.trials, (trial) => trial.computerId === computerId);
}
