@font-face { font-family: Inter-Regular; src: url(../../assets/fonts/Inter-Regular.ttf); }
@font-face { font-family: Inter-Medium; font-weight: 100 900; src: url(../../assets/fonts/Inter-Medium.ttf); }
@font-face { font-family: Inter-SemiBold; font-weight: 100 900; src: url(../../assets/fonts/Inter-SemiBold.ttf); }
@font-face { font-family: Inter-Bold; font-weight: 100 900; src: url(../../assets/fonts/Inter-Bold.ttf); }

html, body, #root { height: 100%; margin: 0; overflow: hidden; }

#root { display: flex; flex-direction: column; }

.workbench { display: flex; height: 100%; align-items: center; justify-content: center; gap: 32px; padding: 0 24px; background: #dce3e8; color: #10181d; font: 13px Inter-Regular, sans-serif; }

.workbench iframe { min-width: 0; max-height: calc(100% - 48px); border: 8px solid #10181d; border-radius: 28px; background: #fff; }

.workbench aside { display: grid; flex: none; gap: 6px; width: 248px; max-height: calc(100% - 64px); overflow: auto; padding: 0 16px 16px; border-radius: 10px; background: #fff; }

.workbench h2 { margin: 14px 0 2px; color: #0574ad; font: 13px Inter-SemiBold, sans-serif; }

.workbench label { display: flex; align-items: center; justify-content: space-between; }

.workbench button, .workbench select { padding: 5px 8px; border: 0; border-radius: 6px; background: #eaf6fc; color: #0574ad; font: 13px Inter-Medium, sans-serif; cursor: pointer; }

@media (max-width: 899px) {
  .workbench { padding: 0; }
  .workbench iframe { width: 100%; height: 100%; max-height: none; border: 0; border-radius: 0; }
  .workbench aside { display: none; }
}
