-- Audit events and stored files are immutable, and pages are never deleted.
CREATE FUNCTION reject_statement() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is not allowed on table %', TG_OP, TG_TABLE_NAME
    USING ERRCODE = 'restrict_violation';
END;
$$;
--> statement-breakpoint
CREATE TRIGGER audit_events_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();
--> statement-breakpoint
CREATE TRIGGER files_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON files
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();
--> statement-breakpoint
CREATE TRIGGER file_pages_retained BEFORE DELETE OR TRUNCATE ON file_pages
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();
--> statement-breakpoint
CREATE TRIGGER pages_retained BEFORE DELETE OR TRUNCATE ON pages
  FOR EACH STATEMENT EXECUTE FUNCTION reject_statement();
