import { Image } from "expo-image";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useServices } from "@/context/ServicesContext";
import { useTheme } from "@/context/ThemeContext";

import { Icon } from "./Icon";

interface PhotoProps {
  photoRef: string;
  contentFit?: "cover" | "contain";
  /** Shown if the file is missing or cannot be decoded. */
  placeholder?: ReactNode;
  /** The file is looked up again whenever this value changes. */
  reloadKey?: unknown;
  style: StyleProp<ViewStyle>;
}

/** A stored photo. It is decorative, so its parent provides the accessible name. */
export function Photo({
  photoRef,
  contentFit = "cover",
  placeholder = <Icon name="image" color="textSecondary" />,
  reloadKey,
  style,
}: PhotoProps): ReactElement {
  const theme = useTheme();
  const { photoStore } = useServices();
  const [lookup, setLookup] = useState<{ photoRef: string; uri: string | null }>();
  // A recycled list row receives a new `photoRef` while `lookup` still holds the previous one.
  const uri = lookup?.photoRef === photoRef ? lookup.uri : undefined;

  useEffect(() => {
    let isCurrent = true;
    void photoStore
      .getPhotoUri(photoRef)
      .catch(() => null)
      .then((photoUri) => isCurrent && setLookup({ photoRef, uri: photoUri }));
    return () => {
      isCurrent = false;
    };
  }, [photoStore, photoRef, reloadKey]);

  return (
    <View
      style={[
        styles.frame,
        contentFit === "cover" && { backgroundColor: theme.surfaceVariant },
        style,
      ]}
    >
      {uri === null && placeholder}
      {typeof uri === "string" && (
        <Image
          source={{ uri }}
          contentFit={contentFit}
          // The disk cache would keep a copy after the photo is deleted.
          cachePolicy="memory"
          accessibilityLabel=""
          onError={() => setLookup({ photoRef, uri: null })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
