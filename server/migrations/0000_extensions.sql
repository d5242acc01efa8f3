-- Compares digit sequences by value, so that "Invoice 2" precedes "invoice 10".
create collation natural_order (provider = icu, locale = 'en-u-kn-true');
