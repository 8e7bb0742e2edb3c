import { MAX_BACKUP_BYTES } from "../limits";

export const BACKUP_LIMIT_TEXT = `${MAX_BACKUP_BYTES / 1_000_000} MB`;

const PICK_HINT = "Look for a file that starts with “Tuckjar-backup” and ends in “.json”.";

const MESSAGE_BY_CODE = {
  empty: "That file is empty. If it’s in a cloud drive, download it first.",
  tooLarge: `That file is over ${BACKUP_LIMIT_TEXT}, which is bigger than any Tuckjar backup.`,
  unreadable: `Tuckjar can’t read that file as text. ${PICK_HINT} If you edited it, save it as UTF-8.`,
  csv: `That’s a CSV file. It works in a spreadsheet, but it can’t bring a journal back. ${PICK_HINT}`,
  notJson: `That file isn’t a Tuckjar backup. ${PICK_HINT}`,
  foreign: `That file comes from a different app. ${PICK_HINT}`,
  tooDeep: "That file has too many layers inside it to be a Tuckjar backup.",
  truncated: "That file is cut off before its end. Try copying or downloading it again.",
  newerVersion: "That backup comes from a newer Tuckjar. Update the app, then try again.",
  damaged: "That backup is damaged.",
};

export type BackupErrorCode = keyof typeof MESSAGE_BY_CODE;

/** The reason for refusing a backup. */
export class BackupError extends Error {
  readonly userMessage: string;

  /** `detail` is a sentence for the user that names the invalid record. */
  constructor(
    readonly code: BackupErrorCode,
    readonly detail = "",
  ) {
    super(`Backup refused with code ${code}`);
    this.userMessage = `${MESSAGE_BY_CODE[code]} ${detail}`.trim();
  }
}
