// Imported by weight: a package's root would ship every weight that it has.
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSansJP_400Regular } from '@expo-google-fonts/ibm-plex-sans-jp/400Regular';
import { IBMPlexSansJP_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-jp/600SemiBold';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

const latin = {
  regular: IBMPlexSans_400Regular,
  medium: IBMPlexSans_500Medium,
  semibold: IBMPlexSans_600SemiBold,
  bold: IBMPlexSans_700Bold,
  mono: IBMPlexMono_400Regular,
  monoMedium: IBMPlexMono_500Medium,
};

// Two weights serve for four, at 2.4 MB each.
const japanese = {
  ...latin,
  regular: IBMPlexSansJP_400Regular,
  medium: IBMPlexSansJP_400Regular,
  semibold: IBMPlexSansJP_600SemiBold,
  bold: IBMPlexSansJP_600SemiBold,
};

const SCRIPTS = { latin, japanese };
export type Script = keyof typeof SCRIPTS;
export type Face = keyof typeof latin;

export const fontFamily = (script: Script, face: Face): string => `plex-${script}-${face}`;

/** The script whose fonts are loaded: null at first, and the former one during a change. */
export function useLoadedScript(language: string): Script | null {
  const wanted = language === 'ja' ? 'japanese' : 'latin';
  const [loaded, setLoaded] = useState<Script | null>(null);
  useEffect(() => {
    let current = true;
    const faces = Object.entries(SCRIPTS[wanted]) as [Face, number][];
    void loadAsync(
      Object.fromEntries(faces.map(([face, file]) => [fontFamily(wanted, face), file])),
    )
      // A font that fails must not hide a ringing alarm.
      .catch(console.error)
      .then(() => current && setLoaded(wanted));
    return () => {
      current = false;
    };
  }, [wanted]);
  return loaded;
}
