import { BYTE_ORDER_MARK, type DayRange, type ExportName, type Report } from '@adey/core';
import { http } from './http';

export function fetchReport(range: DayRange): Promise<Report> {
  return http.get('/operator/report', range);
}

export async function fetchExport(name: ExportName, range: DayRange): Promise<string> {
  const text = await http.get<string>(`/operator/${name}.csv`, range);
  // Decoding the response can drop the byte-order mark.
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
}
