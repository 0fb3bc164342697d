import { File, Paths } from 'expo-file-system';

/** A new object each time, because `move` repoints the one that it is called on. */
export const documentFile = (name: string): File => new File(Paths.document, name);

/** Never leaves a half-written file under the name, though it may leave none. */
export async function writeWhole(name: string, content: string | Uint8Array): Promise<void> {
  const part = documentFile(`${name}.part`);
  try {
    part.write(content);
  } catch (error) {
    // On a full disk, the remains would take the room that alarms need.
    if (part.exists) part.delete();
    throw error;
  }
  await part.move(documentFile(name), { overwrite: true });
}
