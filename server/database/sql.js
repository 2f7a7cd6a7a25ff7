export {
  default as sql,
  empty as emptySql,
  join as joinSql,
  raw as rawSql,
} from "sql-template-tag";
