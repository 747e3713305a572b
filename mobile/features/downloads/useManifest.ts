import { useEffect, useState } from 'react';
import type { Download } from './downloadsSlice';
import { readManifest, type Manifest } from './manifest';

export function useManifest(download: Download | undefined): Manifest | undefined {
  const { id, edition } = download ?? {};
  const [loaded, setLoaded] = useState<{ id: string; manifest?: Manifest }>();
  useEffect(() => {
    if (id) void readManifest(id).then((manifest) => setLoaded({ id, manifest }));
  }, [id, edition]);
  return loaded?.id === id ? loaded?.manifest : undefined;
}
