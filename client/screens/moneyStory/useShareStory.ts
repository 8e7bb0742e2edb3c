import { useState } from "react";

import { resolveThemeName, THEMES } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";
import { buildFileName } from "@/domain/fileNames";
import { getPageFormat } from "@/domain/story/pageFormat";
import { buildStoryHtml } from "@/domain/story/storyHtml";
import { loadStoryPhotos } from "@/domain/story/storyPhotos";
import { useListJars } from "@/hooks/useListJars";
import { useSettings } from "@/hooks/useSettings";
import { useShareFile } from "@/hooks/useShareFile";
import type { PdfFile } from "@/services/pdfRenderer";

import type { ReportProps } from "../shared/useSpendingReport";

interface StorySharing {
  status: "idle" | "pending" | "failed";
  shareStory: () => Promise<void>;
}

export function useShareStory({ report, context }: ReportProps): StorySharing {
  const { list, locale } = context;
  const { pdfRenderer, photoStore } = useServices();
  const shareFile = useShareFile();
  const jars = useListJars(list.id);
  const lightThemeName = resolveThemeName(
    { theme: useSettings().theme, followsSystemTheme: true },
    false,
  );
  const [status, setStatus] = useState<StorySharing["status"]>("idle");

  async function renderStory(): Promise<PdfFile> {
    const [fonts, photos] = await Promise.all([
      pdfRenderer.loadFonts(),
      loadStoryPhotos(list, report, (photoRef) => photoStore.readBase64(photoRef)),
    ]);
    return pdfRenderer.renderPdf({
      html: buildStoryHtml({ report, context, jars, theme: THEMES[lightThemeName], fonts, photos }),
      fileName: buildFileName([list.name, "Money Story", report.range.endDate], "pdf"),
      pageFormat: getPageFormat(locale),
    });
  }

  async function shareStory(): Promise<void> {
    setStatus("pending");
    try {
      await shareFile(await renderStory());
      setStatus("idle");
    } catch {
      setStatus("failed");
    }
  }

  return { status, shareStory };
}
