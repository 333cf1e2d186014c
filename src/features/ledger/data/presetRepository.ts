import type {Database} from '@/database/database';
import {createId, createTimestamp} from '@/database/values';

import type {Preset, PresetInput} from '../domain/preset';

export function listPresets(database: Database): Promise<Preset[]> {
  return database
    .selectFrom('presets')
    .selectAll()
    .orderBy('createdAt')
    .execute();
}

/** Writes a complete row. It also undoes `deletePreset`. */
export async function insertPreset(
  database: Database,
  preset: Preset,
): Promise<void> {
  await database.insertInto('presets').values(preset).execute();
}

export async function createPreset(
  database: Database,
  input: PresetInput,
): Promise<Preset> {
  const preset = {...input, id: createId(), createdAt: createTimestamp()};
  await insertPreset(database, preset);
  return preset;
}

export async function updatePreset(
  database: Database,
  presetId: string,
  input: PresetInput,
): Promise<void> {
  await database
    .updateTable('presets')
    .set(input)
    .where('id', '=', presetId)
    .execute();
}

export async function deletePreset(
  database: Database,
  presetId: string,
): Promise<void> {
  await database.deleteFrom('presets').where('id', '=', presetId).execute();
}
