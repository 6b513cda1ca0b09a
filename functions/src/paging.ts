import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

export const PAGE_SIZE = 200;

/** Yields the results of `query` in pages. The consumer may change or delete each page's documents. */
export async function* readPages<Document>(
  query: Query<Document>,
): AsyncGenerator<QueryDocumentSnapshot<Document>[]> {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < PAGE_SIZE) return;
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}

export async function deleteQueryResults<Document>(query: Query<Document>): Promise<void> {
  for await (const page of readPages(query)) {
    const batch = query.firestore.batch();
    page.forEach((snapshot) => batch.delete(snapshot.ref));
    await batch.commit();
  }
}
