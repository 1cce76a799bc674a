import { useSyncExternalStore } from "react";

const TICK_INTERVAL_MS = 200;

/** Returns the whole seconds until `deadline`, a `performance.now()` value. Renders once a second. */
export function useCountdown(deadline: number | undefined): number {
    const getRemainingSeconds = (): number => Math.max(0, Math.ceil(((deadline ?? 0) - performance.now()) / 1000));

    function subscribe(onTick: () => void): () => void {
        const timer = setInterval(() => {
            if (getRemainingSeconds() === 0) clearInterval(timer);
            onTick();
        }, TICK_INTERVAL_MS);
        return () => clearInterval(timer);
    }

    return useSyncExternalStore(subscribe, getRemainingSeconds);
}
