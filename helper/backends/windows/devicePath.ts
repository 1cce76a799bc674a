/** Splits `\\?\DISPLAY#DEL40F7#5&1a2b&0&UID4352#{guid}`. The hardware id names the model, the instance id the port. */
export function parseDevicePath(devicePath = ""): { hardwareId: string; instanceId: string } | undefined {
    const [, hardwareId, instanceId] = devicePath.split("#");
    return hardwareId && instanceId ? { hardwareId, instanceId } : undefined;
}
