-- Adds the rows of the transition table "changed_documents" to document_counts, multiplied by the
-- trigger's argument (1 or -1). It skips count rows that another transaction has locked, and inserts
-- another row for the group if none is left. It therefore never waits and cannot deadlock.
CREATE FUNCTION update_document_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  multiplier CONSTANT integer := TG_ARGV[0];
  change record;
  updated_row document_counts;
BEGIN
  FOR change IN
    SELECT business_id, created_by, status, folder_id, sensitive, hold_reason, locked_to,
      CASE WHEN folder_id IS NULL THEN item_assignee_ids END AS basket_assignee_ids,
      multiplier * count(*) AS delta
    FROM changed_documents
    WHERE deleted_at IS NULL
    GROUP BY business_id, created_by, status, folder_id, sensitive, hold_reason, locked_to,
      basket_assignee_ids
  LOOP
    UPDATE document_counts
    SET document_count = document_count + change.delta
    WHERE id = (
      SELECT id
      FROM document_counts
      WHERE (business_id, created_by, status) = (change.business_id, change.created_by, change.status)
        AND (folder_id, sensitive, hold_reason, locked_to, item_assignee_ids) IS NOT DISTINCT FROM
          (change.folder_id, change.sensitive, change.hold_reason, change.locked_to,
            change.basket_assignee_ids)
      LIMIT 1
      FOR UPDATE SKIP LOCKED
    )
    RETURNING * INTO updated_row;

    IF NOT FOUND THEN
      INSERT INTO document_counts
        (business_id, created_by, status, folder_id, sensitive, hold_reason, locked_to,
          item_assignee_ids, document_count)
      VALUES
        (change.business_id, change.created_by, change.status, change.folder_id, change.sensitive,
          change.hold_reason, change.locked_to, change.basket_assignee_ids, change.delta);
    ELSIF updated_row.document_count = 0 THEN
      DELETE FROM document_counts WHERE id = updated_row.id;
    END IF;
  END LOOP;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER documents_count_insert AFTER INSERT ON documents
  REFERENCING NEW TABLE AS changed_documents
  FOR EACH STATEMENT EXECUTE FUNCTION update_document_counts('1');
--> statement-breakpoint
CREATE TRIGGER documents_count_update_new AFTER UPDATE ON documents
  REFERENCING NEW TABLE AS changed_documents
  FOR EACH STATEMENT EXECUTE FUNCTION update_document_counts('1');
--> statement-breakpoint
CREATE TRIGGER documents_count_update_old AFTER UPDATE ON documents
  REFERENCING OLD TABLE AS changed_documents
  FOR EACH STATEMENT EXECUTE FUNCTION update_document_counts('-1');
--> statement-breakpoint
CREATE TRIGGER documents_count_delete AFTER DELETE ON documents
  REFERENCING OLD TABLE AS changed_documents
  FOR EACH STATEMENT EXECUTE FUNCTION update_document_counts('-1');
