import { TurboModuleRegistry, type TurboModule } from 'react-native';

interface ContentMetadata {
  uri: string;
  name: string | null;
  sizeBytes: number | null;
}

/** Implemented by ContentUrisModule.kt. Codegen requires the interface name `Spec`. */
export interface Spec extends TurboModule {
  /** Empties the queue of URIs that arrived in VIEW, SEND and SEND_MULTIPLE intents. */
  takeIncomingUris(): Promise<string[]>;
  /** Omits each URI that is not a content:// URI of another app. */
  queryMetadata(uris: string[]): Promise<ContentMetadata[]>;
}

/** Throws on iOS, which has no such module. */
export function getContentUrisModule(): Spec {
  return TurboModuleRegistry.getEnforcing<Spec>('ContentUris');
}
