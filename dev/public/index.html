<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>Plainlight</title>
        <style>
            html,
            body {
                height: 100%;
                margin: 0;
                overflow: hidden;
                background: #2b2b2e;
            }
            #root {
                display: flex;
                position: relative;
                height: 100%;
                margin: auto;
                overflow: hidden;
                user-select: none;
            }
            /* A desktop window shows the app at a phone's width. */
            @media (min-width: 840px) {
                #root {
                    width: 390px;
                }
            }
        </style>
        <script src="/vendor/canvaskit/canvaskit.js"></script>
    </head>
    <body>
        <main id="root"></main>
    </body>
</html>
