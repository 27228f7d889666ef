import { toIso } from '../../calendar/clock';
import type { Draft, Entry } from '../../journal/entry';
import { searchKey } from '../../journal/searchKey';
import type { Connection } from '../connection';

export interface JournalQueries {
  get(id: number): Entry | null;
  /** The highest id, or 0 if there are no entries. Ids rise with each entry. */
  newestId(): number;
  /** Openings of entries whose id is in the span and whose text has `key`. */
  matching(key: string, lowId: number, highId: number, limit: number): Entry[];
  /** Stores the draft as its entry. */
  save(draft: Draft, now: number): void;
  remove(id: number): void;
  drafts(): Draft[];
  keepDraft(draft: Draft): void;
  dropDraft(entryId: number | null): void;
}

type EntryRow = Omit<Entry, 'createdAt'> & { createdAt: string };

/** More than two lines hold on the widest screen. */
const OPENING = 'substr(ltrim(body, char(32, 9, 10, 13)), 1, 300)';

const selectEntry = (body: string): string =>
  `SELECT entry.id, ${body} AS body, created_at AS createdAt,
     local_date AS localDate, prayer_type AS prayerType
   FROM journal_entry AS entry
   LEFT JOIN prayer_session AS session ON session.id = session_id`;

const toEntry = (row: EntryRow): Entry => ({
  ...row,
  createdAt: Date.parse(row.createdAt),
});

export function journalQueries({ query }: Connection): JournalQueries {
  const dropDraft: JournalQueries['dropDraft'] = entryId => {
    query('DELETE FROM journal_draft WHERE entry_id IS ?', [entryId]);
  };

  return {
    get: id =>
      query<EntryRow>(`${selectEntry('body')} WHERE entry.id = ?`, [id]).map(
        toEntry,
      )[0] ?? null,

    newestId: () =>
      query<{ id: number | null }>('SELECT max(id) AS id FROM journal_entry')[0]
        ?.id ?? 0,

    matching: (key, lowId, highId, limit) =>
      query<EntryRow>(
        `${selectEntry(OPENING)}
         WHERE entry.id BETWEEN ?2 AND ?3 AND (?1 = '' OR instr(search_key, ?1))
         ORDER BY entry.id DESC LIMIT ?4`,
        [key, lowId, highId, limit],
      ).map(toEntry),

    save({ entryId, sessionId, body }, now) {
      query(
        `INSERT INTO journal_entry
           (id, session_id, created_at, updated_at, search_key, body)
         VALUES (?1, ?2, ?3, ?3, ?4, ?5)
         ON CONFLICT (id) DO UPDATE
         SET updated_at = ?3, search_key = ?4, body = ?5`,
        [entryId, sessionId, toIso(now), searchKey(body), body],
      );
    },

    remove(id) {
      query('DELETE FROM journal_entry WHERE id = ?', [id]);
    },

    drafts: () =>
      query<Draft>(
        'SELECT entry_id AS entryId, session_id AS sessionId, body FROM journal_draft',
      ),

    keepDraft({ entryId, sessionId, body }) {
      dropDraft(entryId);
      query(
        'INSERT INTO journal_draft (entry_id, session_id, body) VALUES (?, ?, ?)',
        [entryId, sessionId, body],
      );
    },

    dropDraft,
  };
}
