<!doctype html>
<html lang="%LANG_ISO_CODE%" class="h-full">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
  </head>
  <!-- The export links the app's stylesheet, which has these classes, and appends the scripts. -->
  <body class="h-full overflow-hidden bg-page">
    <div id="root" class="flex h-full"></div>
    <div
      id="splash"
      class="fixed inset-0 flex flex-col items-center justify-center gap-4 bg-page p-4 text-center text-ink"
    >
      <div class="size-24 overflow-hidden rounded-3xl bg-accent motion-safe:animate-pulse">
        <img src="/mark.svg" alt="" class="size-full scale-125" />
      </div>
      <p class="text-xl font-semibold">Ai Money Assistant</p>
      <noscript>
        <p lang="es">Activa JavaScript para usar la app.</p>
        <p lang="pt">Ative o JavaScript para usar o app.</p>
        <p lang="en">Turn on JavaScript to use the app.</p>
      </noscript>
    </div>
  </body>
</html>
