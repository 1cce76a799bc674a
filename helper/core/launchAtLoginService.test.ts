import { createLaunchAtLoginService } from "./launchAtLoginService";

const rejectWithError = () => Promise.reject(new Error("The disk is full"));

test("answers with the state read back, not the requested one", async () => {
    const setEnabled = jest.fn(async () => undefined);
    const service = createLaunchAtLoginService({ isEnabled: async () => false, setEnabled });

    expect(await service.setValue(true)).toEqual({ type: "launchAtLoginState", value: false });
    expect(setEnabled).toHaveBeenCalledWith(true);
});

test("a failed write gives the true state and the error", async () => {
    const service = createLaunchAtLoginService({ isEnabled: async () => true, setEnabled: rejectWithError });

    expect(await service.setValue(false)).toMatchObject({ value: true, error: "The disk is full" });
});

test("a failed read gives false and the error", async () => {
    const service = createLaunchAtLoginService({ isEnabled: rejectWithError, setEnabled: rejectWithError });

    expect(await service.getState()).toMatchObject({ value: false, error: "The disk is full" });
});
