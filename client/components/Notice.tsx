import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorToken } from "@/constants/theme";
import { getTextStyle } from "@/constants/typography";
import { useFontScale } from "@/context/DeviceSettingsContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { HStack, VStack } from "./Stack";

export type NoticeTone = "info" | "success" | "warning" | "error";

const APPEARANCE_BY_TONE: Record<NoticeTone, { icon: IconName; color: ColorToken }> = {
  info: { icon: "info", color: "textSecondary" },
  success: { icon: "check-circle", color: "success" },
  warning: { icon: "alert-triangle", color: "warning" },
  error: { icon: "alert-circle", color: "error" },
};

interface NoticeProps {
  tone: NoticeTone;
  /** Nothing is rendered without a message. */
  message: string | null | undefined;
}

/** A short inline message. Errors and warnings are also announced. */
export function Notice({ tone, message }: NoticeProps): ReactElement | null {
  const { icon, color } = APPEARANCE_BY_TONE[tone];
  const isAlert = tone === "error" || tone === "warning";
  const { lineHeight } = getTextStyle("caption", useFontScale());
  useAnnouncement(isAlert && message ? message : null);

  if (!message) return null;
  return (
    <HStack gap="sm" align="flex-start" style={styles.notice}>
      <VStack justify="center" style={{ height: lineHeight }}>
        <Icon name={icon} size={16} color={color} />
      </VStack>
      <AppText
        role={isAlert ? "alert" : undefined}
        variant={tone === "info" ? "caption" : "captionStrong"}
        color={color}
        style={styles.message}
      >
        {message}
      </AppText>
    </HStack>
  );
}

const styles = StyleSheet.create({ notice: { maxWidth: "100%" }, message: { flexShrink: 1 } });
