const SHORT_OID_LENGTH = 7;

export const formatShortOid = oid => oid.slice(0, SHORT_OID_LENGTH);
