import { useId, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, Pattern, Rect } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { MorphingFrame } from "@/components/ui/MorphingFrame";
import { useTheme } from "@/context/ThemeContext";
import { layoutArrangement, type ArrangementTile } from "@/domain/arrangement";
import { formatSize } from "@/domain/modeText";
import type { ScreenView } from "@/domain/screenView";
import { joinDetails } from "@/lib/text";
import type { Size } from "@/types/geometry";

import { Wallpaper } from "./Wallpaper";

const PADDING = 16;
const TILE_GAP = 3;
/** The smallest tiles that have room for a word, or for a size, under the number. */
const MIN_CAPTION_TILE = { width: 40, height: 40 };
const MIN_SIZE_CAPTION_WIDTH = 76;
/** In a shorter tile the main screen's menu bar would touch the number above its caption. */
const MIN_MENU_BAR_HEIGHT = 54;

function getTileCaption({ screens, width, height }: ArrangementTile<ScreenView>): string | null {
    if (width < MIN_CAPTION_TILE.width || height < MIN_CAPTION_TILE.height) return null;
    const [screen] = screens;
    const canFitSizeCaption = width >= MIN_SIZE_CAPTION_WIDTH;
    if (screens.length > 1 && canFitSizeCaption) return "Mirrored";
    if (screen.isMain) return "Main";
    return canFitSizeCaption ? formatSize({ width: screen.size[0], height: screen.size[1] }) : null;
}

interface TileProps {
    tile: ArrangementTile<ScreenView>;
    isMuted: boolean;
    onPress?(screen: ScreenView): void;
}

function Tile({ tile, isMuted, onPress }: TileProps): ReactNode {
    const { colors } = useTheme();
    const [screen] = tile.screens;
    const caption = getTileCaption(tile);
    const hasMenuBar = screen.isMain && (caption !== "Main" || tile.height >= MIN_MENU_BAR_HEIGHT);
    const mainVariant = isMuted ? "grey" : "vivid";
    const otherVariant = isMuted ? "dimGrey" : "dim";
    const borderColor = screen.isMain && !isMuted ? colors["primary-text"] : `${colors.icon}99`;
    const description = tile.screens.map(({ number, name }) => `Screen ${number}, ${name}`).join(", mirrored with ");
    return (
        <MorphingFrame
            frame={tile}
            testID={`tile-${screen.id}`}
            style={{ borderRadius: 6, borderWidth: 1, borderColor }}
        >
            <Wallpaper variant={screen.isMain ? mainVariant : otherVariant} />
            <Pressable
                role={onPress ? "button" : "img"}
                aria-label={joinDetails(description, screen.isMain && "Main")}
                disabled={!onPress}
                onPress={() => onPress?.(screen)}
                className="flex-1 items-center justify-center active:bg-white/15"
            >
                {hasMenuBar && <View className="absolute inset-x-1 top-[3px] h-[3px] rounded-full bg-white/80" />}
                <AppText
                    variant="rowTitle"
                    tone="onFill"
                    allowFontScaling={false}
                    numberOfLines={1}
                    className="font-inter-bold leading-5"
                >
                    {tile.screens.map(({ number }) => number).join(" | ")}
                </AppText>
                {caption ? (
                    <AppText
                        variant="caption"
                        tone="onFill"
                        allowFontScaling={false}
                        numberOfLines={1}
                        className="text-[11px]"
                    >
                        {caption}
                    </AppText>
                ) : null}
            </Pressable>
        </MorphingFrame>
    );
}

function DotGrid(): ReactNode {
    const patternId = `dots${useId().replace(/\W/g, "")}`;
    return (
        <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
            <Defs>
                <Pattern id={patternId} width={14} height={14} patternUnits="userSpaceOnUse">
                    <Circle cx={7} cy={7} r={0.9} fill={useTheme().colors.border} />
                </Pattern>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
    );
}

interface ArrangementDiagramProps {
    screens: readonly ScreenView[];
    /** The outer size of the diagram's card. */
    size: Size;
    isMuted?: boolean;
    onPressScreen?(screen: ScreenView): void;
}

/** Draws the screens at their reported positions. The rectangles morph when the screens change. */
export function ArrangementDiagram({
    screens,
    size,
    isMuted = false,
    onPressScreen,
}: ArrangementDiagramProps): ReactNode {
    const bounds = { width: size.width - 2 * PADDING, height: size.height - 2 * PADDING };
    return (
        <Card className="items-center">
            <DotGrid />
            <View style={[bounds, { marginVertical: PADDING }]}>
                {layoutArrangement(screens, bounds, TILE_GAP).map((tile) => (
                    <Tile key={tile.screens[0].id} tile={tile} isMuted={isMuted} onPress={onPressScreen} />
                ))}
            </View>
        </Card>
    );
}
