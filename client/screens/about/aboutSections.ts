import type { RowProps } from "@/components/Row";

interface AboutSection {
  title: string;
  rows: readonly Required<Pick<RowProps, "icon" | "label" | "description">>[];
}

export const ABOUT_SECTIONS: readonly AboutSection[] = [
  {
    title: "Your privacy",
    rows: [
      {
        icon: "smartphone",
        label: "We never see what you write",
        description:
          "Your journal is saved on this phone. There’s no account, bank connection, ads or analytics.",
      },
      {
        icon: "upload",
        label: "A new phone needs your backup",
        description:
          "We have no copy, and Tuckjar asks your phone to leave your journal and photos out of its cloud backup. Save a backup file somewhere safe before you switch phones or delete the app.",
      },
      {
        icon: "grid",
        label: "Others can see your widgets",
        description:
          "Anyone who sees your home screen sees your widgets’ list names and amounts. App lock hides them.",
      },
      {
        icon: "share-2",
        label: "You choose what to share",
        description:
          "Tuckjar shares a file only when you ask. Anyone who has that file can read it, even with app lock on.",
      },
      {
        icon: "wifi-off",
        label: "It works offline",
        description:
          "Only source links and Plus use the internet. Your app store handles payment, so we never see a card.",
      },
    ],
  },
  {
    title: "Good to know",
    rows: [
      {
        icon: "book",
        label: "A notebook, not a bank",
        description:
          "Your lists show the allowance you track, not bank balances. Tuckjar doesn’t hold or move real money, pay bills, lend or trade.",
      },
      {
        icon: "compass",
        label: "Lessons, not advice",
        description:
          "Everything here is general education, not personal financial advice. For a big decision, talk to an adult you trust.",
      },
      {
        icon: "edit-3",
        label: "In our own words",
        description:
          "The lessons are original, and informed by resources from the US Consumer Financial Protection Bureau. Tuckjar isn’t affiliated with it or endorsed by it.",
      },
    ],
  },
  {
    title: "Credits",
    rows: [
      {
        icon: "type",
        label: "Fonts",
        description:
          "Instrument Serif © 2022 The Instrument Serif Project Authors. Inter © 2020 The Inter Project Authors. JetBrains Mono © 2020 The JetBrains Mono Project Authors. All under the SIL Open Font License 1.1.",
      },
      {
        icon: "feather",
        label: "Icons",
        description: "Feather © Cole Bemis, under the MIT License.",
      },
      {
        icon: "message-circle",
        label: "Quotes",
        description:
          "From books in the public domain. Each quote names its author and original source.",
      },
    ],
  },
];
