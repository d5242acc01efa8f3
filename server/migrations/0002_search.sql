CREATE FUNCTION sync_search_document() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE search_documents
  SET folder_id = NEW.folder_id, paper_date = NEW.paper_date, arrival_number = NEW.arrival_number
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
