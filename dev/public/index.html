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
                user-select: none;
            }
            /* Focusing a field in a sheet that is still sliding in would scroll these, which a phone does not do. */
            #root,
            #root div:has([role='dialog']) {
                overflow: clip;
            }
            #other-tab-notice {
                padding: 24px;
                border: none;
                border-radius: 20px;
                outline: none;
                font: 16px sans-serif;
                text-align: center;
            }
            #other-tab-notice h1 {
                font-size: 20px;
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
        <dialog id="other-tab-notice">
            <h1>Plainlight is open in another tab</h1>
            <p>Close that tab, and Plainlight opens here.</p>
        </dialog>
    </body>
</html>
