import express from "express";

/** Serves an `expo export`, with every route leading to its one page. */
export const webExport = (folder) =>
  express()
    .use(express.static(folder))
    .use((request, response) =>
      response.sendFile("index.html", { root: folder }),
    );
