import type { ReactNode } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { SAMPLE_WINDOWS, type SampleWindowName } from "@/domain/previewGeometry";

/** Coordinates are in the window's logical points, so the contents scale with the window. */
const TITLE_BAR_HEIGHT = 72;
const BUTTON_COLORS = ["#ff5f57", "#febc2e", "#28c840"];

function TextLine({ x, y, width, color }: { x: number; y: number; width: number; color: string }): ReactNode {
    return <Rect x={x} y={y} width={width} height={22} rx={11} fill={color} />;
}

function DocumentContent(): ReactNode {
    return (
        <>
            <Rect x={64} y={124} width={420} height={40} rx={20} fill="#3f3f46" />
            {[900, 840, 880, 520].map((width, index) => (
                <TextLine key={width} x={64} y={212 + index * 54} width={width} color="#c4c4cc" />
            ))}
            <Rect x={64} y={446} width={280} height={126} rx={16} fill="#bfdbfe" />
            <Path d="M64 556 L150 488 L214 536 L262 504 L344 556 V572 H64 Z" fill="#60a5fa" />
            {[560, 440].map((width, index) => (
                <TextLine key={width} x={384} y={468 + index * 54} width={width} color="#c4c4cc" />
            ))}
        </>
    );
}

const CODE_LINES = [
    { indent: 0, keywordWidth: 130, textWidth: 300, color: "#c084fc" },
    { indent: 50, keywordWidth: 90, textWidth: 380, color: "#60a5fa" },
    { indent: 50, keywordWidth: 170, textWidth: 200, color: "#34d399" },
    { indent: 100, keywordWidth: 110, textWidth: 290, color: "#fbbf24" },
    { indent: 50, keywordWidth: 80, textWidth: 160, color: "#60a5fa" },
    { indent: 0, keywordWidth: 50, textWidth: 0, color: "#c084fc" },
];

function EditorContent(): ReactNode {
    return CODE_LINES.flatMap(({ indent, keywordWidth, textWidth, color }, index) => {
        const x = 60 + indent;
        const y = 122 + index * 58;
        return [
            <TextLine key={`keyword${index}`} x={x} y={y} width={keywordWidth} color={color} />,
            <TextLine key={`text${index}`} x={x + keywordWidth + 22} y={y} width={textWidth} color="#52525b" />,
        ];
    });
}

function PlayerContent(): ReactNode {
    return (
        <>
            <Rect x={44} y={112} width={130} height={130} rx={20} fill="#f59e0b" />
            <Path d="M92 148 L140 177 L92 206 Z" fill="#ffffff" />
            <TextLine x={206} y={138} width={280} color="#e4e4e7" />
            <TextLine x={206} y={192} width={180} color="#71717a" />
            <Rect x={44} y={280} width={512} height={14} rx={7} fill="#52525b" />
            <Rect x={44} y={280} width={310} height={14} rx={7} fill="#f59e0b" />
        </>
    );
}

const ARTWORK = {
    document: { Content: DocumentContent, background: "#fafafa", titleBar: "#e4e4e7" },
    editor: { Content: EditorContent, background: "#18181b", titleBar: "#2b2b31" },
    player: { Content: PlayerContent, background: "#303036", titleBar: "#44444c" },
};

/** Fills its parent. A window that is clamped to the screen crops its contents instead of distorting them. */
export function WindowArtwork({ name }: { name: SampleWindowName }): ReactNode {
    const { width, height } = SAMPLE_WINDOWS[name];
    const { Content, background, titleBar } = ARTWORK[name];
    return (
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="xMinYMin slice">
            <Rect width={width} height={height} fill={background} />
            <Rect width={width} height={TITLE_BAR_HEIGHT} fill={titleBar} />
            {BUTTON_COLORS.map((color, index) => (
                <Circle key={color} cx={44 + index * 44} cy={TITLE_BAR_HEIGHT / 2} r={13} fill={color} />
            ))}
            <Content />
        </Svg>
    );
}
