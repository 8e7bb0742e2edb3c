import * as z from "zod";

import { BackupError } from "./backupError";
import { parseBackupJson } from "./backupJson";
import { findIntegrityProblem } from "./journalIntegrity";
import { describeSchemaProblem } from "./schemaProblem";
import { getPhotoRefs } from "../photoRefs";
import { timestampSchema } from "../schemas/fields";
import { journalSchema, type Journal } from "../schemas/journal";

/** The current schema version, and the conversion to it that storage also uses. */
export interface SchemaVersioning {
  schemaVersion: number;
  migrateData: (data: Record<string, unknown>, version: number) => Record<string, unknown>;
}

export interface Backup {
  createdAt: string;
  journal: Journal;
  /** Base64 JPEG data by `photoRef`. It lacks a photo whose file was missing at export. */
  photos: Map<string, string>;
}

/** The recovery copy or an undo file: a backup without photo data, which never leaves the device. */
export interface Snapshot {
  createdAt: string;
  journal: Journal;
}

/** "/9j/" encodes the first three bytes of every JPEG file. */
const JPEG_BASE64_PATTERN = /^\/9j\/[A-Za-z0-9+/]*={0,2}$/;

const versionSchema = z.object({ schemaVersion: z.int().min(1) });
const envelopeSchema = versionSchema.extend({
  createdAt: timestampSchema,
  journal: z.record(z.string(), z.unknown()),
  photos: z.record(z.string(), z.string()).default({}),
});

type Envelope = Omit<z.infer<typeof envelopeSchema>, "journal"> & { journal: Journal };

export function isJpegBase64(text: string): boolean {
  return text.length % 4 === 0 && JPEG_BASE64_PATTERN.test(text);
}

function parseEnvelope(text: string, versioning: SchemaVersioning): Envelope {
  const json = parseBackupJson(text);
  // The version is read first, because a newer one can change every other field.
  const version = versionSchema.safeParse(json).data?.schemaVersion;
  if (version === undefined) throw new BackupError("damaged", "It has no version number.");
  if (version > versioning.schemaVersion) throw new BackupError("newerVersion");

  const { data: envelope, error } = envelopeSchema.safeParse(json);
  if (error) {
    const fieldName = String(error.issues[0].path[0]);
    throw new BackupError("damaged", `Its “${fieldName}” section is missing or mixed up.`);
  }

  const data = versioning.migrateData(envelope.journal, version);
  if (!z.validate(journalSchema, data))
    throw new BackupError("damaged", describeSchemaProblem(data));
  // Unlike `validate`, `parse` removes unknown fields.
  return { ...envelope, journal: journalSchema.parse(data) };
}

/** Throws a `BackupError` unless `text` is a complete and consistent backup. */
export function parseBackup(text: string, versioning: SchemaVersioning): Backup {
  const { createdAt, journal, photos } = parseEnvelope(text, versioning);
  const problem = findIntegrityProblem(journal);
  if (problem) throw new BackupError("damaged", problem);

  const photoRefs = getPhotoRefs(journal);
  const usedPhotos = Object.entries(photos).filter(([photoRef]) => photoRefs.has(photoRef));
  if (!usedPhotos.every(([, base64]) => isJpegBase64(base64)))
    throw new BackupError("damaged", "One of its photos is scrambled.");
  return { createdAt, journal, photos: new Map(usedPhotos) };
}

/** Applies only the checks that storage applies, so that any journal that loaded can be recovered. */
export function parseSnapshot(text: string, versioning: SchemaVersioning): Snapshot {
  const { createdAt, journal } = parseEnvelope(text, versioning);
  return { createdAt, journal };
}
