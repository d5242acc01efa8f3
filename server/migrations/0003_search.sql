-- Keeps a document's sort key and folder term ("#" and the folder id, or "#basket") current in its index row.
CREATE FUNCTION sync_search_document() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_folder_terms text[] := ARRAY['#' || coalesce(OLD.folder_id::text, 'basket')];
  new_folder_terms text[] := ARRAY['#' || coalesce(NEW.folder_id::text, 'basket')];
BEGIN
  UPDATE search_documents
  SET paper_date = NEW.paper_date,
    arrival_number = NEW.arrival_number,
    terms = ts_delete(terms, old_folder_terms) || array_to_tsvector(new_folder_terms)
  WHERE document_id = NEW.id;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER documents_sync_search
AFTER UPDATE OF folder_id, paper_date, arrival_number ON documents
FOR EACH ROW
WHEN (
  (OLD.folder_id, OLD.paper_date, OLD.arrival_number)
  IS DISTINCT FROM (NEW.folder_id, NEW.paper_date, NEW.arrival_number)
)
EXECUTE FUNCTION sync_search_document();
--> statement-breakpoint
-- Keeps `terms` in the row up to the page size. Scanning out-of-line values is several times slower.
ALTER TABLE search_documents SET (toast_tuple_target = 8160);
