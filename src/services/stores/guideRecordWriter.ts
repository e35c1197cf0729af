import { shallow } from 'zustand/shallow';

import { CURRENT_RECORD_ID, guideCollection, type GuideRecord } from '@/db/guideRecords';
import type { RecordStorage } from '@/db/storage/recordStorage';
import type { GuideSite } from '@/services/guide/guideSite';
import { MS_PER_MINUTE } from '@/utils/time';

/** Stores `record`, or with null deletes it. Any tick may call it. */
export type GuideRecordWriter = (record: GuideRecord | null, site: GuideSite | null) => void;

/** A fix arrives each second, so one that leaves the site unchanged is stored once a minute. */
function listWriteTriggers(record: GuideRecord, site: GuideSite | null): unknown[] {
  const { preciseFix, coarseFix, confirmation } = record.position;
  const fixMinutes = [preciseFix, coarseFix].map(
    (fix) => fix && Math.floor(fix.timeMs / MS_PER_MINUTE),
  );
  return [record.session, record.grant, confirmation, site, ...fixMinutes];
}

export function createGuideRecordWriter(
  records: RecordStorage,
  storedRecord: GuideRecord | null,
): GuideRecordWriter {
  let triggers = storedRecord && listWriteTriggers(storedRecord, null);
  return (record, site) => {
    const previousTriggers = triggers;
    triggers = record && listWriteTriggers(record, site);
    if (shallow(triggers, previousTriggers)) return;
    if (record) void records.writeRecord(guideCollection, CURRENT_RECORD_ID, record);
    else void records.deleteRecord(guideCollection, CURRENT_RECORD_ID);
  };
}
