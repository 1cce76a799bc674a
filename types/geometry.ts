export interface Size {
    width: number;
    height: number;
}

export interface Frame extends Size {
    x: number;
    y: number;
}
