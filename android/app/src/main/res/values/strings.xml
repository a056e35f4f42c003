<resources>
    <string name="app_name">MemoryPorch</string>
</resources>
