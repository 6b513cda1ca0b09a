import type { ReactElement } from 'react';

import { useBabies } from '../../context/babies';
import { RowGroup } from '../../ui/Card';
import { ExportRow } from './ExportRow';

/** Offers the export of every baby, before a step that ends access to their records. */
export function ExportOffer(): ReactElement | null {
  const { babies } = useBabies();
  if (babies.length === 0) return null;
  return (
    <RowGroup title="Keep a copy first">
      {babies.map((openBaby) => (
        <ExportRow
          key={openBaby.baby.id}
          openBaby={openBaby}
          label={`Export ${openBaby.baby.name}’s records`}
        />
      ))}
    </RowGroup>
  );
}
