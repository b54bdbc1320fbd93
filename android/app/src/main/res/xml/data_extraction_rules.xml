<!-- From Android 12, allowBackup="false" still allows a transfer to a new device.
     The keychain's entries cannot be decrypted there, so they stay behind. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root"/>
    <exclude domain="file"/>
    <exclude domain="database"/>
    <exclude domain="sharedpref"/>
  </cloud-backup>
  <device-transfer>
    <exclude domain="file" path="datastore"/>
    <exclude domain="sharedpref"/>
  </device-transfer>
</data-extraction-rules>
