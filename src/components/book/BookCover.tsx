import { Image } from "expo-image";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useServiceContext } from "../../hooks/useServiceContext";
import { cornerRadius } from "../../theme/spacing";
import { GeneratedCover } from "./GeneratedCover";

const MAX_THUMBNAIL_SIZE = 120;

/** A library book has a `coverPath`; a catalog book has a `coverUrl`. */
export interface CoverSource {
  title: string;
  author: string;
  coverPath?: string | null;
  coverUrl?: string | null;
}

interface BookCoverProps {
  book: CoverSource;
  size: number;
}

/** The generated cover lies under the artwork, so it also shows while that loads and when it fails. */
export const BookCover = memo(
  ({ book, size }: BookCoverProps): ReactElement => {
    const { fileSystem } = useServiceContext().platform;
    const uri = book.coverPath
      ? fileSystem.getFileUri(book.coverPath)
      : book.coverUrl;
    const borderRadius =
      size > MAX_THUMBNAIL_SIZE ? cornerRadius.card : cornerRadius.thumbnail;

    return (
      <View
        aria-hidden
        style={[styles.frame, { width: size, height: size, borderRadius }]}
      >
        <GeneratedCover title={book.title} author={book.author} size={size} />
        {uri ? (
          <Image
            source={{ uri }}
            recyclingKey={uri}
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
});
