import { Box, Column, Row, Spacer, Text } from "@expo/ui/jetpack-compose";
import {
    background,
    cornerRadius,
    fillMaxSize,
    height,
    openURL,
    padding,
    size,
    width,
} from "@expo/ui/jetpack-compose/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { JSX } from "react";

import type {
    QuickPanelComputerProps,
    QuickPanelDiagram,
    QuickPanelLink,
    QuickPanelMessageProps,
    QuickPanelProps,
    QuickPanelRectangle,
    QuickPanelScreen,
} from "@/types/quickPanel";

/**
 * Android widgets have no weight, offset or border modifier, take whole dp only, and show at most 10 children of a
 * container. Every dimension is therefore computed from `widgetSize`.
 */
export function renderQuickPanel(props: QuickPanelProps, environment: WidgetEnvironment): JSX.Element {
    "widget";
    const colors = props.colors;
    // The default is the minimum size in app.json.
    const widgetSize = environment.widgetSize ?? { width: 250, height: 110 };
    const isLarge = widgetSize.height >= 280;
    const verticalPadding = isLarge ? 14 : 10;
    const contentWidth = Math.floor(widgetSize.width) - 2 * 14;
    const contentHeight = Math.floor(widgetSize.height) - 2 * verticalPadding;
    const titleHeight = isLarge ? 30 : 24;
    const minChipHeight = isLarge ? 28 : 24;
    const maxChipHeight = 40;
    const maxScreenCount = 6;

    function renderText(text: string, fontSize: number, color: string, fontWeight: "normal" | "bold") {
        return (
            <Text color={color} maxLines={1} style={{ fontSize, fontWeight }}>
                {text}
            </Text>
        );
    }

    function renderPanel(url: string, alignment: "topCenter" | "center", content: JSX.Element) {
        return (
            <Box
                contentAlignment={alignment}
                modifiers={[
                    fillMaxSize(),
                    background(colors.card),
                    cornerRadius(20),
                    padding(14, verticalPadding, 14, verticalPadding),
                    openURL(url),
                ]}
            >
                {content}
            </Box>
        );
    }

    function renderChip(link: QuickPanelLink, chipWidth: number, chipHeight: number, fill: string, textColor: string) {
        return (
            <Box
                key={link.url}
                contentAlignment="center"
                modifiers={[
                    size(chipWidth, chipHeight),
                    background(fill),
                    cornerRadius(Math.floor(chipHeight / 2)),
                    padding(3, 0, 3, 0),
                    openURL(link.url),
                ]}
            >
                {renderText(link.text, chipWidth < 76 ? 10 : chipWidth < 84 ? 11 : 12, textColor, "normal")}
            </Box>
        );
    }

    function renderMessage({ title, message, action }: QuickPanelMessageProps) {
        return renderPanel(
            action.url,
            "center",
            <Column horizontalAlignment="center">
                {isLarge && (
                    <Column horizontalAlignment="center" modifiers={[padding(0, 0, 0, 16)]}>
                        <Box
                            contentAlignment="bottomStart"
                            modifiers={[
                                size(72, 48),
                                background(colors.screenFill),
                                cornerRadius(10),
                                padding(6, 6, 6, 6),
                            ]}
                        >
                            <Box modifiers={[size(36, 22), background(colors.primary), cornerRadius(5)]} />
                        </Box>
                        <Spacer modifiers={[height(5)]} />
                        <Box modifiers={[size(28, 4), background(colors.screenFill), cornerRadius(2)]} />
                    </Column>
                )}
                {renderText(title, 16, colors.text, "bold")}
                {contentHeight >= 110 && (
                    <Text
                        color={colors.secondary}
                        maxLines={2}
                        style={{ fontSize: 13, textAlign: "center" }}
                        modifiers={[padding(0, 4, 0, 0)]}
                    >
                        {message}
                    </Text>
                )}
                <Spacer modifiers={[height(12)]} />
                {renderChip(action, 140, 36, colors.primaryFill, colors.text)}
            </Column>,
        );
    }

    function renderRectangle(rectangle: QuickPanelRectangle, scale: number) {
        // Rounding the edges, not the sizes, keeps the 2 dp gap between adjacent screens even.
        const left = Math.round(rectangle.x * scale) + 1;
        const top = Math.round(rectangle.y * scale) + 1;
        const boxWidth = Math.max(Math.round((rectangle.x + rectangle.width) * scale) - 1 - left, 2);
        const boxHeight = Math.max(Math.round((rectangle.y + rectangle.height) * scale) - 1 - top, 2);
        const hasDetail = boxWidth >= 88 && boxHeight >= 72;
        const fontSize = hasDetail ? 18 : boxHeight >= 28 ? 12 : 9;
        return (
            <Box key={rectangle.text} modifiers={[padding(left, top, 0, 0)]}>
                <Box
                    contentAlignment="center"
                    modifiers={[
                        size(boxWidth, boxHeight),
                        background(rectangle.isMain ? colors.primaryFill : colors.screenFill),
                        cornerRadius(Math.min(5, Math.round(boxHeight / 6))),
                    ]}
                >
                    {rectangle.isMain && boxHeight >= 16 && (
                        <Box contentAlignment="topCenter" modifiers={[fillMaxSize(), padding(0, 2, 0, 0)]}>
                            <Box
                                modifiers={[
                                    size(Math.max(boxWidth - 6, 2), boxHeight >= 40 ? 3 : 1),
                                    background(colors.text),
                                    cornerRadius(2),
                                ]}
                            />
                        </Box>
                    )}
                    <Column horizontalAlignment="center">
                        {Math.min(boxWidth, boxHeight) >= 12 &&
                            renderText(rectangle.text, fontSize, colors.text, "bold")}
                        {hasDetail && renderText(rectangle.detailText, 12, colors.text, "normal")}
                    </Column>
                </Box>
            </Box>
        );
    }

    function renderDiagram(diagram: QuickPanelDiagram, maxWidth: number, maxHeight: number) {
        const scale = Math.min(maxWidth / diagram.width, maxHeight / diagram.height);
        const rectangles = diagram.rectangles.map((rectangle) => renderRectangle(rectangle, scale));
        return (
            <Box modifiers={[size(Math.round(diagram.width * scale), Math.round(diagram.height * scale))]}>
                <Box>{rectangles.slice(0, 10)}</Box>
                <Box>{rectangles.slice(10)}</Box>
            </Box>
        );
    }

    function renderModes(screen: QuickPanelScreen, chipHeight: number) {
        const modeCount = screen.recentModes.length;
        if (modeCount === 0) {
            return renderChip(screen.noRecentsAction, contentWidth, chipHeight, colors.raised, colors.secondary);
        }
        const chipWidth = Math.floor((contentWidth - 6 * (modeCount - 1)) / modeCount);
        return (
            <Row>
                {screen.recentModes.map((mode, index) => [
                    index > 0 && <Spacer key={index} modifiers={[width(6)]} />,
                    mode.isCurrent
                        ? renderChip(mode, chipWidth, chipHeight, colors.primaryTint, colors.primaryText)
                        : renderChip(mode, chipWidth, chipHeight, colors.raised, colors.text),
                ])}
            </Row>
        );
    }

    function renderScreen(screen: QuickPanelScreen, chipHeight: number) {
        return (
            <Column key={screen.numberText}>
                <Row verticalAlignment="center" modifiers={[height(titleHeight), padding(0, isLarge ? 4 : 2, 0, 0)]}>
                    <Box
                        contentAlignment="center"
                        modifiers={[size(16, 16), background(colors.primaryTint), cornerRadius(8)]}
                    >
                        {renderText(screen.numberText, 10, colors.primaryText, "bold")}
                    </Box>
                    <Box modifiers={[width(contentWidth - 16 - 92), padding(6, 0, 4, 0)]}>
                        {renderText(screen.name, isLarge ? 13 : 12, colors.text, "bold")}
                    </Box>
                    <Box contentAlignment="centerEnd" modifiers={[width(92), openURL(screen.currentMode.url)]}>
                        {renderText(screen.currentMode.text, 12, colors.secondary, "normal")}
                    </Box>
                </Row>
                {renderModes(screen, chipHeight)}
            </Column>
        );
    }

    /** Returns how many screens fit into `availableHeight`. */
    function countVisibleScreens(computer: QuickPanelComputerProps, availableHeight: number) {
        const fittingCount = Math.floor(availableHeight / (titleHeight + minChipHeight));
        return Math.max(1, Math.min(fittingCount, computer.screens.length, maxScreenCount));
    }

    /** Returns the chip height with which `visibleCount` screens fill `availableHeight`, up to `maxChipHeight`. */
    function getChipHeight(visibleCount: number, availableHeight: number) {
        return Math.min(maxChipHeight, Math.floor(availableHeight / visibleCount) - titleHeight);
    }

    function renderOverflowLink(computer: QuickPanelComputerProps, visibleCount: number, linkWidth: number) {
        return (
            visibleCount < computer.screens.length && (
                <Box contentAlignment="center" modifiers={[size(linkWidth, 28), openURL(computer.computerUrl)]}>
                    {renderText(computer.overflowTexts[visibleCount] ?? "", 11, colors.primaryText, "normal")}
                </Box>
            )
        );
    }

    function renderMedium(computer: QuickPanelComputerProps) {
        const listHeight = contentHeight - 32;
        const visibleCount = countVisibleScreens(computer, listHeight);
        const chipHeight = getChipHeight(visibleCount, listHeight);
        const headerHeight = contentHeight - visibleCount * (titleHeight + chipHeight);
        const overflowWidth = visibleCount < computer.screens.length ? 56 : 0;
        const maxDiagramWidth = contentWidth * (overflowWidth > 0 ? 0.3 : 0.42);
        const aspectRatio = computer.diagram.width / computer.diagram.height;
        const diagramWidth = Math.round(Math.min(maxDiagramWidth, (headerHeight - 2) * aspectRatio));
        return (
            <Column>
                <Row verticalAlignment="center" modifiers={[height(headerHeight)]}>
                    <Column modifiers={[width(contentWidth - overflowWidth - diagramWidth)]}>
                        {renderText(computer.computerName, 13, colors.text, "bold")}
                        {renderText(computer.updatedText, 11, colors.secondary, "normal")}
                    </Column>
                    {renderOverflowLink(computer, visibleCount, overflowWidth)}
                    {renderDiagram(computer.diagram, diagramWidth, headerHeight - 2)}
                </Row>
                {computer.screens.slice(0, visibleCount).map((screen) => renderScreen(screen, chipHeight))}
            </Column>
        );
    }

    function renderLarge(computer: QuickPanelComputerProps) {
        const bodyHeight = contentHeight - 22;
        const minDiagramHeight = 52;
        const hasOverflow = countVisibleScreens(computer, bodyHeight - minDiagramHeight) < computer.screens.length;
        const sharedHeight = bodyHeight - (hasOverflow ? 28 : 0);
        const visibleCount = countVisibleScreens(computer, sharedHeight - minDiagramHeight);
        // The chips grow only once the diagram has a comfortable height.
        const chipHeight = Math.max(minChipHeight, getChipHeight(visibleCount, sharedHeight - 88));
        const diagramHeight = sharedHeight - visibleCount * (titleHeight + chipHeight);
        return (
            <Column>
                <Row verticalAlignment="center" modifiers={[height(22)]}>
                    <Box modifiers={[width(contentWidth - 92)]}>
                        {renderText(computer.computerName, 15, colors.text, "bold")}
                    </Box>
                    <Box contentAlignment="centerEnd" modifiers={[width(92)]}>
                        {renderText(computer.updatedText, 12, colors.secondary, "normal")}
                    </Box>
                </Row>
                <Box contentAlignment="center" modifiers={[size(contentWidth, diagramHeight), padding(0, 8, 0, 0)]}>
                    {renderDiagram(computer.diagram, contentWidth - 8, Math.min(diagramHeight - 12, 144))}
                </Box>
                {computer.screens.slice(0, visibleCount).map((screen) => renderScreen(screen, chipHeight))}
                {renderOverflowLink(computer, visibleCount, contentWidth)}
            </Column>
        );
    }

    if (props.kind === "message") return renderMessage(props);
    return renderPanel(props.computerUrl, "topCenter", isLarge ? renderLarge(props) : renderMedium(props));
}
