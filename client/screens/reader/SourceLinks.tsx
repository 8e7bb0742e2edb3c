import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { RowGroup } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { SOURCE_TITLES } from "@/content/catalog";

import { useSourceLink } from "../shared/useSourceLink";

export function SourceLinks({ urls }: { urls: readonly string[] }): ReactElement {
  const openSourceLink = useSourceLink();

  return (
    <Section title="Sources">
      <RowGroup>
        {urls.map((url) => (
          <Row
            key={url}
            role="link"
            label={SOURCE_TITLES[url]}
            trailing={<Icon name="external-link" size={16} color="textSecondary" />}
            onPress={() => openSourceLink(url)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textSecondary">
        This lesson is in our own words, informed by public resources from the US Consumer Financial
        Protection Bureau. Tuckjar isn’t affiliated with or endorsed by the Bureau.
      </AppText>
    </Section>
  );
}
