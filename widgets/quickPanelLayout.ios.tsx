import { Capsule, HStack, Image, Link, RoundedRectangle, Spacer, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import {
    accessibilityHidden,
    accessibilityLabel,
    background,
    containerBackground,
    font,
    foregroundStyle,
    frame,
    layoutPriority,
    lineLimit,
    minimumScaleFactor,
    multilineTextAlignment,
    offset,
    padding,
    shapes,
    strokeBorder,
    widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { JSX } from "react";

import type {
    QuickPanelComputerProps,
    QuickPanelDiagram,
    QuickPanelMessageProps,
    QuickPanelMode,
    QuickPanelProps,
    QuickPanelRectangle,
    QuickPanelScreen,
} from "@/types/quickPanel";

/**
 * WidgetKit reports the family but not the size. Fixed dimensions fit the smallest iPhone (medium 292 × 141, large
 * 292 × 311), and the rows of modes grow into the rest.
 */
export function renderQuickPanel(props: QuickPanelProps, environment: WidgetEnvironment): JSX.Element {
    "widget";
    const colors = props.colors;
    const isLarge = environment.widgetFamily === "systemLarge";
    // A tinted Home Screen keeps only the alpha of each colour, so an opaque fill would hide its text.
    const isTinted = environment.widgetRenderingMode === "accented";
    const fillAlpha = isTinted ? "33" : "ff";
    const primaryTint = colors.primary + "2e";

    function styleText(size: number, weight: "regular" | "medium" | "semibold", color: string) {
        return [font({ size, weight }), foregroundStyle(color), lineLimit(1)];
    }

    function renderPanel(url: string, content: JSX.Element) {
        return (
            <VStack
                spacing={0}
                modifiers={[
                    padding({ horizontal: isLarge ? 16 : 14, vertical: isLarge ? 14 : 11 }),
                    frame({ maxWidth: Infinity, maxHeight: Infinity }),
                    // iOS 16 has no container background.
                    background(colors.card + (environment.widgetContentMargins ? "00" : "ff")),
                    containerBackground(colors.card, "widget"),
                    widgetURL(url),
                ]}
            >
                {content}
            </VStack>
        );
    }

    function renderMessage({ title, message, action }: QuickPanelMessageProps) {
        return renderPanel(
            action.url,
            <VStack spacing={isLarge ? 10 : 6}>
                {isLarge && (
                    <Image
                        systemName="display"
                        size={26}
                        color={colors.primaryText}
                        modifiers={[frame({ width: 64, height: 64 }), background(primaryTint, shapes.circle())]}
                    />
                )}
                <Text modifiers={styleText(16, "semibold", colors.text)}>{title}</Text>
                <Text
                    modifiers={[
                        font({ size: 13 }),
                        foregroundStyle(colors.secondary),
                        multilineTextAlignment("center"),
                    ]}
                >
                    {message}
                </Text>
                <Text
                    modifiers={styleText(13, "semibold", colors.text).concat(
                        padding({ horizontal: 18, vertical: 9 }),
                        background(colors.primaryFill + fillAlpha, shapes.capsule()),
                        padding({ top: 4 }),
                    )}
                >
                    {action.text}
                </Text>
            </VStack>,
        );
    }

    function renderRectangle(rectangle: QuickPanelRectangle, scale: number) {
        // The inset of 1 point on each side separates adjacent screens.
        const width = Math.max(rectangle.width * scale - 2, 2);
        const height = Math.max(rectangle.height * scale - 2, 2);
        const cornerRadius = Math.min(5, height / 6);
        const hasDetail = width >= 88 && height >= 72;
        const fontSize = hasDetail ? 18 : height >= 28 ? 12 : 9;
        const fill = foregroundStyle({
            type: "linearGradient",
            colors: rectangle.isMain
                ? [colors.primaryFill + fillAlpha, colors.primary + fillAlpha]
                : [primaryTint, primaryTint],
            startPoint: { x: 0, y: 0 },
            endPoint: { x: 1, y: 1 },
        });
        const outlineColor = rectangle.isMain ? colors.primaryText : colors.primary + "66";
        return (
            <ZStack
                key={rectangle.text}
                modifiers={[
                    frame({ width, height }),
                    strokeBorder({ content: outlineColor, shape: "roundedRectangle", cornerRadius }),
                    offset({ x: rectangle.x * scale + 1, y: rectangle.y * scale + 1 }),
                ]}
            >
                <RoundedRectangle cornerRadius={cornerRadius} modifiers={[fill]} />
                {rectangle.isMain && height >= 16 && (
                    <Capsule
                        modifiers={[
                            foregroundStyle(colors.text + "cc"),
                            frame({ width: Math.max(width - 8, 2), height: height >= 40 ? 3 : 1.5 }),
                            offset({ y: (height >= 40 ? 5 : 3) - height / 2 }),
                        ]}
                    />
                )}
                <VStack spacing={2}>
                    {Math.min(width, height) >= 11 && (
                        <Text modifiers={styleText(fontSize, "semibold", colors.text)}>{rectangle.text}</Text>
                    )}
                    {hasDetail && <Text modifiers={styleText(12, "medium", colors.text)}>{rectangle.detailText}</Text>}
                </VStack>
            </ZStack>
        );
    }

    function renderDiagram(diagram: QuickPanelDiagram, maxWidth: number, maxHeight: number) {
        const scale = Math.min(maxWidth / diagram.width, maxHeight / diagram.height);
        return (
            <ZStack
                alignment="topLeading"
                modifiers={[
                    frame({ width: diagram.width * scale, height: diagram.height * scale, alignment: "topLeading" }),
                    accessibilityHidden(),
                ]}
            >
                {diagram.rectangles.map((rectangle) => renderRectangle(rectangle, scale))}
            </ZStack>
        );
    }

    function renderChip(text: string, textColor: string, fillColor: string, outlineColor: string) {
        return (
            <Text
                modifiers={styleText(12, "medium", textColor).concat(
                    minimumScaleFactor(0.85),
                    padding({ horizontal: 4 }),
                    frame({ maxWidth: Infinity, maxHeight: Infinity }),
                    background(fillColor, shapes.capsule()),
                    strokeBorder({ content: outlineColor + fillAlpha, shape: "capsule" }),
                )}
            >
                {text}
            </Text>
        );
    }

    function renderMode(mode: QuickPanelMode, screenName: string) {
        return (
            <Link key={mode.url} destination={mode.url} modifiers={[accessibilityLabel(screenName + ", " + mode.text)]}>
                {mode.isCurrent
                    ? renderChip(mode.text, colors.primaryText, primaryTint, colors.primary)
                    : renderChip(mode.text, colors.text, colors.background + fillAlpha, colors.border)}
            </Link>
        );
    }

    function renderScreen(screen: QuickPanelScreen) {
        return [
            <HStack
                key={"title" + screen.numberText}
                spacing={6}
                modifiers={[frame({ height: 16 }), padding({ top: isLarge ? 8 : 4, bottom: isLarge ? 5 : 3 })]}
            >
                <Text
                    modifiers={styleText(10, "semibold", colors.primaryText).concat(
                        frame({ width: 16, height: 16 }),
                        background(primaryTint, shapes.circle()),
                    )}
                >
                    {screen.numberText}
                </Text>
                <Text modifiers={styleText(isLarge ? 13 : 12, "semibold", colors.text)}>{screen.name}</Text>
                <Spacer minLength={0} />
                <Link destination={screen.currentMode.url} modifiers={[layoutPriority(1)]}>
                    <Text modifiers={styleText(isLarge ? 12 : 11, "regular", colors.secondary)}>
                        {screen.currentMode.text}
                    </Text>
                </Link>
            </HStack>,
            <HStack key={"modes" + screen.numberText} spacing={6} modifiers={[frame({ minHeight: 22, maxHeight: 40 })]}>
                {screen.recentModes.map((mode) => renderMode(mode, screen.name))}
                {screen.recentModes.length === 0 && (
                    <Link destination={screen.noRecentsAction.url}>
                        {renderChip(screen.noRecentsAction.text, colors.secondary, colors.card + "00", colors.border)}
                    </Link>
                )}
            </HStack>,
        ];
    }

    function renderOverflowLink(computer: QuickPanelComputerProps, visibleCount: number) {
        return (
            visibleCount < computer.screens.length && (
                <Link destination={computer.computerUrl} modifiers={[layoutPriority(1)]}>
                    <Text
                        modifiers={styleText(isLarge ? 12 : 11, "medium", colors.primaryText).concat(
                            frame({ height: 28, alignment: isLarge ? "bottom" : "center" }),
                        )}
                    >
                        {computer.overflowTexts[visibleCount]}
                    </Text>
                </Link>
            )
        );
    }

    function renderMedium(computer: QuickPanelComputerProps) {
        const isSingleScreen = computer.screens.length === 1;
        return (
            <VStack spacing={0}>
                <HStack spacing={8}>
                    <VStack spacing={0} alignment="leading">
                        <Text modifiers={styleText(isSingleScreen ? 15 : 13, "semibold", colors.text)}>
                            {computer.computerName}
                        </Text>
                        <Text modifiers={styleText(11, "regular", colors.secondary)}>{computer.updatedText}</Text>
                    </VStack>
                    <Spacer minLength={0} />
                    {renderOverflowLink(computer, 2)}
                    {renderDiagram(computer.diagram, 92, isSingleScreen ? 46 : 28)}
                </HStack>
                <Spacer minLength={0} />
                {computer.screens.slice(0, 2).map(renderScreen)}
            </VStack>
        );
    }

    function renderLarge(computer: QuickPanelComputerProps) {
        // Four rows fit; the overflow link takes the fourth.
        const rowCount = Math.min(computer.screens.length, 4);
        const visibleCount = computer.screens.length > 4 ? 3 : rowCount;
        const diagramHeight = [132, 108, 68, 44][rowCount - 1] ?? 0;
        return (
            <VStack spacing={0}>
                <HStack spacing={8}>
                    <Text modifiers={styleText(15, "semibold", colors.text)}>{computer.computerName}</Text>
                    <Spacer minLength={0} />
                    <Text modifiers={styleText(12, "regular", colors.secondary).concat(layoutPriority(1))}>
                        {computer.updatedText}
                    </Text>
                </HStack>
                <Spacer minLength={8} />
                {renderDiagram(computer.diagram, 252, visibleCount < rowCount ? 60 : diagramHeight)}
                <Spacer minLength={0} />
                {computer.screens.slice(0, visibleCount).map(renderScreen)}
                {renderOverflowLink(computer, visibleCount)}
            </VStack>
        );
    }

    if (props.kind === "message") return renderMessage(props);
    return renderPanel(props.computerUrl, isLarge ? renderLarge(props) : renderMedium(props));
}
